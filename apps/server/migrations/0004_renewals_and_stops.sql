CREATE TABLE "counted_mails" (
	"message_id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"day" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mail_tallies" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "mail_tallies" CASCADE;--> statement-breakpoint
ALTER TABLE "delivery_wraps" ALTER COLUMN "envelope" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "renews_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mail_readers" ADD COLUMN "children_stopped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "counted_mails" ADD CONSTRAINT "counted_mails_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "counted_mails_owner_id_day_index" ON "counted_mails" USING btree ("owner_id","day");--> statement-breakpoint
ALTER TABLE "deliveries" DROP COLUMN "fetched_item_ids";--> statement-breakpoint
-- A stop made before there was a choice covered all mail to its address.
UPDATE "mail_readers" SET "children_stopped" = "stopped";--> statement-breakpoint
UPDATE "delivery_wraps" SET "envelope" = NULL WHERE "id" IN (SELECT "id" FROM "deliveries" WHERE "status" = 'revoked');
