ALTER TABLE "users" ADD COLUMN "time_zone" text;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD COLUMN "sends" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD COLUMN "awaits_review" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "verifiers" ADD COLUMN "times_asked" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "verifiers" ADD COLUMN "remind_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "verifiers_remind_at_index" ON "verifiers" USING btree ("remind_at");--> statement-breakpoint
UPDATE verification_requests report SET sends = ARRAY(
  SELECT DISTINCT occurrence FROM deliveries
  WHERE package_id = report.package_id AND occurrence IS NOT NULL AND created_at >= report.waiting_until ORDER BY 1)
WHERE stage = 'confirmed';--> statement-breakpoint
-- A report whose package had gone could not be cancelled. An owner who came back and left no other standing had answered it.
UPDATE verification_requests report SET cancelled_at = users.last_active_at FROM users
WHERE users.id = report.owner_id AND report.stage = 'confirmed' AND users.last_active_at > report.waiting_until AND NOT EXISTS (
  SELECT FROM verification_requests other JOIN packages ON packages.id = other.package_id
  WHERE other.owner_id = report.owner_id AND other.stage NOT IN ('rejected', 'cancelled') AND packages.state IN ('active', 'paused'));--> statement-breakpoint
-- Those whom a standing report's package names have been asked. All are looked at again, and reminded if they are needed.
UPDATE verifiers SET remind_at = standing.since + interval '7 days', times_asked = EXISTS (
  SELECT FROM people JOIN packages ON packages.owner_id = people.owner_id
  JOIN verification_requests report ON report.package_id = packages.id AND report.stage NOT IN ('rejected', 'cancelled')
  WHERE people.owner_id = verifiers.owner_id AND people.email = verifiers.address AND strpos(packages.condition_tree::text, people.id::text) > 0)::int
FROM (
  SELECT owner_id, min(started_at) AS since FROM verification_requests
  WHERE stage NOT IN ('rejected', 'cancelled') AND cancelled_at IS NULL GROUP BY owner_id) standing
WHERE standing.owner_id = verifiers.owner_id;
