ALTER TABLE "item_versions" ADD COLUMN "checksum" bigint;--> statement-breakpoint
ALTER TABLE "item_versions" ADD COLUMN "checked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "item_versions" ADD COLUMN "damage" text;--> statement-breakpoint
ALTER TABLE "item_versions" ADD COLUMN "written_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "item_versions_damaged" ON "item_versions" USING btree ("id") WHERE damage is not null;