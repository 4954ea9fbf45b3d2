CREATE TABLE "last_change" (
	"record_kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"field" text NOT NULL,
	"values" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "last_change_record_id_record_kind_field_pk" PRIMARY KEY("record_id","record_kind","field")
);
--> statement-breakpoint
ALTER TABLE "last_change" ADD CONSTRAINT "last_change_user_id_person_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."person"("id") ON DELETE no action ON UPDATE no action;