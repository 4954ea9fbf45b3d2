ALTER TABLE "installation" ADD COLUMN "time_zone_setting" text;--> statement-breakpoint
-- An import is checked before it is stored, so only the database can see it race another change.
CREATE FUNCTION person_keeps_office() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('people'));
  IF NOT EXISTS (SELECT FROM person WHERE 'office' = ANY (permissions) AND NOT disabled) THEN
    RAISE 'This is the last office account. Give someone else the office permission first.';
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE CONSTRAINT TRIGGER person_keeps_office AFTER UPDATE OF permissions, disabled ON person
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
WHEN ('office' = ANY (OLD.permissions) AND NOT OLD.disabled)
EXECUTE FUNCTION person_keeps_office();
