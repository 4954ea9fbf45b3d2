DROP INDEX "label_code_once";--> statement-breakpoint
DROP INDEX "item_by_shoot";--> statement-breakpoint
ALTER TABLE "label_code" ADD COLUMN "twin" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "item" ADD COLUMN "last_fault_id" uuid;--> statement-breakpoint
CREATE INDEX "fault_closed_by_target" ON "fault" USING btree ("target_id","created_at") WHERE "fault"."state" = 'closed';--> statement-breakpoint
CREATE INDEX "item_by_serial" ON "item" USING btree (lower("serial")) WHERE "item"."serial" is not null;--> statement-breakpoint
-- Codes that differ only in case were allowed. They all stay, and one of each set keeps out new ones.
UPDATE "label_code" SET "twin" = true WHERE NOT "legacy" AND EXISTS (
	SELECT FROM "label_code" AS other
	WHERE NOT other."legacy" AND other."key" = "label_code"."key"
		AND lower(other."code") = lower("label_code"."code") AND other."code" < "label_code"."code"
);--> statement-breakpoint
CREATE UNIQUE INDEX "label_code_once" ON "label_code" USING btree ("key",lower("code"),"legacy",(case when "legacy" or "twin" then "target_id"::text else '' end));--> statement-breakpoint
CREATE INDEX "item_by_shoot" ON "item" USING btree ("shoot_id","code") WHERE "item"."shoot_id" is not null;