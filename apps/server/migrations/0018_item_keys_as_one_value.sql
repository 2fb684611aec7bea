CREATE TABLE "package_item_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"package_id" uuid NOT NULL,
	"is_current" boolean NOT NULL,
	"staged_for" uuid,
	"by_item_id" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "package_item_keys" ADD CONSTRAINT "package_item_keys_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "package_item_keys_package" ON "package_item_keys" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "package_item_keys_aside" ON "package_item_keys" USING btree ("id") WHERE not is_current;--> statement-breakpoint
-- Ciphertext does not compress, and a row with an envelope is just over the size at which PostgreSQL tries, and then moves it out.
ALTER TABLE "package_item_keys" ALTER COLUMN "by_item_id" SET STORAGE EXTERNAL;--> statement-breakpoint
ALTER TABLE "package_recipients" SET (toast_tuple_target = 4080);--> statement-breakpoint
ALTER TABLE "delivery_wraps" SET (toast_tuple_target = 4080);--> statement-breakpoint
INSERT INTO "package_item_keys" ("package_id", "is_current", "by_item_id")
SELECT "package_id", true, json_object_agg("item_id", "wrapped_item_key" ORDER BY "position")
FROM "package_items" WHERE "wrapped_item_key" IS NOT NULL GROUP BY "package_id";--> statement-breakpoint
-- Dropping a column leaves its bytes in each row, so the table is written anew without them.
ALTER TABLE "package_items" DROP COLUMN "wrapped_item_key";--> statement-breakpoint
CLUSTER "package_items" USING "package_items_package_id_item_id_pk";--> statement-breakpoint
-- The rows that go with a deleted item or package never led to an entry, yet each was looked at when its transaction committed.
DROP TRIGGER item_removed ON package_items;--> statement-breakpoint
CREATE CONSTRAINT TRIGGER item_removed AFTER DELETE ON package_items DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION note_removal_in_journal();
