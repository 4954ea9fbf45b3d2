-- Another shoot's day may lie in a pause. Each stamp has its offset, so no setting changes the result.
CREATE FUNCTION "pauses_of"("pauses" jsonb) RETURNS tstzmultirange LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT range_agg(tstzrange(("pause" ->> 'startAt')::timestamptz, ("pause" ->> 'endAt')::timestamptz)) FROM jsonb_array_elements("pauses") AS "pause");--> statement-breakpoint
ALTER TABLE "workday" DROP CONSTRAINT "workday_no_overlap";--> statement-breakpoint
ALTER TABLE "workday" ADD CONSTRAINT "workday_no_overlap" EXCLUDE USING gist (
	"user_id" WITH =,
	(multirange(tstzrange("start_at", "end_at")) - CASE WHEN "pauses" = '[]' THEN '{}' ELSE "pauses_of"("pauses") END) WITH &&
) WHERE ("deleted_at" IS NULL);
