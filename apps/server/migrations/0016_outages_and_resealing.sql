CREATE TABLE "outages" (
	"started_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "counted_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "resealed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "outages_ended_at_index" ON "outages" USING btree ("ended_at");