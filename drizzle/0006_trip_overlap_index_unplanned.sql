-- The cast keeps the planner off this index, which it would walk end to end to find a vehicle's open trip.
ALTER TABLE "trip" DROP CONSTRAINT "trip_no_overlap";--> statement-breakpoint
ALTER TABLE "trip" ADD CONSTRAINT "trip_no_overlap" EXCLUDE USING gist (("vehicle_id"::text) WITH =, tstzrange("taken_at", "ends_at") WITH &&);
