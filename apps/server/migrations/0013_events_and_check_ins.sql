CREATE TABLE "check_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"is_spent" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"months" integer DEFAULT 6,
	"away_until" timestamp (3) with time zone,
	"active_at" timestamp (3) with time zone NOT NULL,
	"quiet_since" timestamp (3) with time zone NOT NULL,
	"stage" text DEFAULT 'quiet' NOT NULL,
	"days" integer DEFAULT 0 NOT NULL,
	"silent_months" integer DEFAULT 0 NOT NULL,
	"others_asked" boolean DEFAULT false NOT NULL,
	"mail_id" uuid,
	"awaited" text[] DEFAULT '{}' NOT NULL,
	"next_step_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "event_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"node_id" text NOT NULL,
	"confirmed_by" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"stage" text NOT NULL,
	"waiting_days" integer NOT NULL,
	"warning_id" uuid,
	"deferred_since" timestamp (3) with time zone,
	"waiting_until" timestamp (3) with time zone,
	"next_step_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "hold_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "package_confirmers" (
	"package_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"address" text NOT NULL,
	"enc_names" text NOT NULL,
	"envelope" text NOT NULL,
	CONSTRAINT "package_confirmers_package_id_person_id_pk" PRIMARY KEY("package_id","person_id")
);
--> statement-breakpoint
ALTER TABLE "packages" ADD COLUMN "events" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "packages" ADD COLUMN "silent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "checked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "check_in_links" ADD CONSTRAINT "check_in_links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reports" ADD CONSTRAINT "event_reports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reports" ADD CONSTRAINT "event_reports_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hold_links" ADD CONSTRAINT "hold_links_report_id_event_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."event_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_confirmers" ADD CONSTRAINT "package_confirmers_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_confirmers" ADD CONSTRAINT "package_confirmers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "check_in_links_owner_id_index" ON "check_in_links" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "check_ins_next_step_at_index" ON "check_ins" USING btree ("next_step_at");--> statement-breakpoint
CREATE INDEX "event_reports_owner_id_index" ON "event_reports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "event_reports_next_step_at_index" ON "event_reports" USING btree ("next_step_at");--> statement-breakpoint
CREATE INDEX "event_reports_package_id_index" ON "event_reports" USING btree ("package_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_standing_event_report" ON "event_reports" USING btree ("package_id","node_id") WHERE stage <> 'cancelled';--> statement-breakpoint
CREATE INDEX "hold_links_report_id_index" ON "hold_links" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "package_confirmers_person_id_index" ON "package_confirmers" USING btree ("person_id");--> statement-breakpoint
-- Owners whose packages already wait on a death get check-ins too, counted from their last use of the account.
INSERT INTO check_ins (owner_id, active_at, quiet_since, next_step_at)
SELECT id, last_active_at, last_active_at, last_active_at FROM users WHERE id IN (
  SELECT owner_id FROM packages WHERE state = 'active' AND jsonb_path_exists(condition_tree, '$.** ? (@.kind == "death")'));--> statement-breakpoint
CREATE TRIGGER event_stopped AFTER UPDATE ON event_reports FOR EACH ROW
WHEN (NEW.stage = 'cancelled' AND OLD.stage <> 'cancelled')
EXECUTE FUNCTION note_in_journal('event_stopped', 'id');--> statement-breakpoint
CREATE TRIGGER owner_heard AFTER UPDATE ON check_ins FOR EACH ROW
WHEN ((NEW.stage = 'quiet' AND OLD.stage <> 'quiet') OR (OLD.months, OLD.away_until) IS DISTINCT FROM (NEW.months, NEW.away_until))
EXECUTE FUNCTION note_in_journal('owner_heard', 'owner_id', 'months', 'away_until');
