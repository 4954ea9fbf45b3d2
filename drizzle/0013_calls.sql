CREATE TABLE "shoot_call" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shoot_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"start_offset" smallint NOT NULL,
	"end_at" timestamp with time zone,
	"end_offset" smallint,
	"meal_minutes" smallint,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"cancelled_by" uuid,
	"cancelled_at" timestamp with time zone,
	CONSTRAINT "shoot_call_length" CHECK ("shoot_call"."end_at" > "shoot_call"."start_at" and "shoot_call"."end_at" - "shoot_call"."start_at" <= interval '24 hours')
);
--> statement-breakpoint
CREATE TABLE "called_person" (
	"call_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"declined_at" timestamp with time zone,
	CONSTRAINT "called_person_call_id_user_id_pk" PRIMARY KEY("call_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "shoot_call" ADD CONSTRAINT "shoot_call_shoot_id_shoot_id_fk" FOREIGN KEY ("shoot_id") REFERENCES "public"."shoot"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoot_call" ADD CONSTRAINT "shoot_call_created_by_person_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoot_call" ADD CONSTRAINT "shoot_call_cancelled_by_person_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "called_person" ADD CONSTRAINT "called_person_call_id_shoot_call_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."shoot_call"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "called_person" ADD CONSTRAINT "called_person_user_id_person_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shoot_call_by_date" ON "shoot_call" USING btree ("date");--> statement-breakpoint
CREATE INDEX "shoot_call_by_shoot" ON "shoot_call" USING btree ("shoot_id","date");