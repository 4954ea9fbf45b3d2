ALTER TABLE "trip" ADD CONSTRAINT "trip_no_overlap" EXCLUDE USING gist ("vehicle_id" WITH =, tstzrange("taken_at", "ends_at") WITH &&);
