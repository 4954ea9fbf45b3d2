DROP INDEX "odometer_reading_by_time";--> statement-breakpoint
ALTER TABLE "vehicle_document" ALTER COLUMN "expires_on" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "booking" ADD COLUMN "entry_id" uuid;--> statement-breakpoint
ALTER TABLE "odometer_reading" ADD COLUMN "series" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle" ADD COLUMN "odometer_series" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle" ADD COLUMN "has_odometer" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle" ADD COLUMN "next_services" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_document" ADD COLUMN "title" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_document" ADD COLUMN "pdf_names" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "photo" ADD COLUMN "pdf_name" text;--> statement-breakpoint
CREATE INDEX "odometer_reading_by_time" ON "odometer_reading" USING btree ("vehicle_id","at","series","km") WHERE "odometer_reading"."voided_at" is null;