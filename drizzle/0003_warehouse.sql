CREATE TABLE "label_code" (
	"target_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"legacy" boolean NOT NULL,
	"code" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "label_code_target_id_target_type_legacy_pk" PRIMARY KEY("target_id","target_type","legacy")
);
--> statement-breakpoint
CREATE TABLE "catalogue" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"edition" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "category" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	CONSTRAINT "category_folded_name" UNIQUE NULLS NOT DISTINCT("parent_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "device" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"serial" text NOT NULL,
	"code" text NOT NULL,
	"status" text DEFAULT 'in_stock' NOT NULL,
	"assigned_user_id" uuid,
	"assigned_shoot_id" uuid,
	CONSTRAINT "device_one_holder" CHECK (num_nonnulls("device"."assigned_user_id", "device"."assigned_shoot_id") = ("device"."status" = 'assigned')::int)
);
--> statement-breakpoint
CREATE TABLE "item" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"legacy_code" text,
	"serial" text,
	"name" text NOT NULL,
	"category_id" uuid,
	"kind" text DEFAULT 'item' NOT NULL,
	"status" text DEFAULT 'available' NOT NULL,
	"holder_user_id" uuid,
	"holder_shoot_id" uuid,
	"shoot_id" uuid,
	"subproject_id" uuid,
	"parent_id" uuid,
	"length_cm" double precision,
	"width_cm" double precision,
	"height_cm" double precision,
	"weight_kg" double precision,
	"weighed_with_contents" boolean DEFAULT false NOT NULL,
	"specs" json DEFAULT '{}'::json NOT NULL,
	CONSTRAINT "item_code_unique" UNIQUE("code"),
	CONSTRAINT "item_known_values" CHECK ("item"."kind" in ('item', 'box', 'group') and "item"."status" in ('available', 'out', 'damaged', 'in_repair', 'lost')),
	CONSTRAINT "item_measurements" CHECK ("item"."length_cm" between 1 and 500 and "item"."width_cm" between 1 and 500 and "item"."height_cm" between 1 and 500 and "item"."weight_kg" between 0.01 and 2000)
);
--> statement-breakpoint
ALTER TABLE "category" ADD CONSTRAINT "category_parent_id_category_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."category"("id") ON DELETE no action ON UPDATE no action DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "device" ADD CONSTRAINT "device_assigned_user_id_person_id_fk" FOREIGN KEY ("assigned_user_id") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device" ADD CONSTRAINT "device_assigned_shoot_id_shoot_id_fk" FOREIGN KEY ("assigned_shoot_id") REFERENCES "public"."shoot"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_category_id_category_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."category"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_holder_user_id_person_id_fk" FOREIGN KEY ("holder_user_id") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_holder_shoot_id_shoot_id_fk" FOREIGN KEY ("holder_shoot_id") REFERENCES "public"."shoot"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_shoot_id_shoot_id_fk" FOREIGN KEY ("shoot_id") REFERENCES "public"."shoot"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_subproject_id_subproject_id_fk" FOREIGN KEY ("subproject_id") REFERENCES "public"."subproject"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item" ADD CONSTRAINT "item_parent_id_item_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."item"("id") ON DELETE no action ON UPDATE no action DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
CREATE UNIQUE INDEX "label_code_once" ON "label_code" USING btree ("key","code",(case when "legacy" then "target_id"::text else '' end));--> statement-breakpoint
CREATE INDEX "item_by_parent" ON "item" USING btree ("parent_id") WHERE "item"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "item_by_shoot" ON "item" USING btree ("shoot_id") WHERE "item"."shoot_id" is not null;