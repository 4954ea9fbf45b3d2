ALTER TABLE "workday" ADD CONSTRAINT "workday_no_overlap" EXCLUDE USING gist ("user_id" WITH =, tstzrange("start_at", "end_at") WITH &&) WHERE ("deleted_at" IS NULL);
