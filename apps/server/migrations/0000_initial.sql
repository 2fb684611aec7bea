CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"proved_key" boolean DEFAULT false NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"keys" jsonb,
	"key_proof_hash" text,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"subject" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"owner_id" uuid,
	"address" text NOT NULL,
	"code_hash" text,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"owner_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"recipient_id" uuid,
	"occurrence" integer,
	"address" text NOT NULL,
	"status" text NOT NULL,
	"fail_reason" text,
	"item_count" integer NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"fetched_item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"opened_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"follow_up_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "delivery_wraps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"courier_key_id" text NOT NULL,
	"key_cards" boolean NOT NULL,
	"wrapped_package_key" text NOT NULL,
	"enc_name" text NOT NULL,
	"envelope" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"delivery_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshot_items" (
	"snapshot_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"enc_title" text NOT NULL,
	"wrapped_item_key" text NOT NULL,
	CONSTRAINT "snapshot_items_snapshot_id_version_id_pk" PRIMARY KEY("snapshot_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"package_id" uuid NOT NULL,
	"enc_note" text NOT NULL,
	"enc_record" text NOT NULL,
	"wrapped_keys" text NOT NULL,
	"prepared_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "item_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"enc_meta" text NOT NULL,
	"blob_key" uuid NOT NULL,
	"size_bytes" bigint NOT NULL,
	"received_bytes" bigint DEFAULT 0 NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL,
	"kept" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"enc_title" text NOT NULL,
	"wrapped_item_key" text NOT NULL,
	"version_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_readers" (
	"owner_id" uuid NOT NULL,
	"address" text NOT NULL,
	"stop_token_hash" text NOT NULL,
	"stopped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "mail_readers_owner_id_address_pk" PRIMARY KEY("owner_id","address")
);
--> statement-breakpoint
CREATE TABLE "mail_tallies" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"day" integer NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"sequence" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"package_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_facts" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_checks" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "package_items" (
	"package_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"wrapped_item_key" text,
	CONSTRAINT "package_items_package_id_item_id_pk" PRIMARY KEY("package_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "package_recipients" (
	"package_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"address" text,
	"wrapped_package_key" text,
	"enc_name" text,
	"envelope" text,
	CONSTRAINT "package_recipients_package_id_recipient_id_pk" PRIMARY KEY("package_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"state" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"enc_record" text NOT NULL,
	"condition_tree" jsonb NOT NULL,
	"repeat_contents" text NOT NULL,
	"key_cards" boolean NOT NULL,
	"wrapped_keys" text,
	"courier_key_id" text,
	"enc_note" text,
	"activated_at" timestamp (3) with time zone,
	"evaluated_until" timestamp (3) with time zone,
	"once_sent" boolean DEFAULT false NOT NULL,
	"manual_at" timestamp (3) with time zone,
	"quorum_at" timestamp (3) with time zone,
	"death_confirmed" boolean DEFAULT false NOT NULL,
	"occurrence" integer DEFAULT 0 NOT NULL,
	"sent_item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"next_due_at" timestamp (3) with time zone,
	"zone_data" text,
	"stuck_since" timestamp (3) with time zone,
	"failure_told_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"enc_record" text NOT NULL,
	"email" text,
	"care_of_id" uuid,
	"birth_date" text,
	"time_zone" text NOT NULL,
	"is_verifier" boolean NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alive_links" (
	"token_hash" text NOT NULL,
	"report_id" uuid NOT NULL,
	CONSTRAINT "alive_links_token_hash_report_id_pk" PRIMARY KEY("token_hash","report_id")
);
--> statement-breakpoint
CREATE TABLE "verification_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"quorum" integer NOT NULL,
	"waiting_days" integer NOT NULL,
	"confirmed_by" uuid[] NOT NULL,
	"denied_by" uuid[] NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"warning_id" uuid,
	"deferred_since" timestamp (3) with time zone,
	"waiting_until" timestamp (3) with time zone,
	"next_step_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "verifier_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"verifier_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verifiers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"address" text NOT NULL,
	"invitation" text NOT NULL,
	"denied_unasked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "verifiers_owner_id_address_unique" UNIQUE("owner_id","address")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_recipient_id_people_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_wraps" ADD CONSTRAINT "delivery_wraps_id_deliveries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."deliveries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_wraps" ADD CONSTRAINT "delivery_wraps_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_items" ADD CONSTRAINT "snapshot_items_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_items" ADD CONSTRAINT "snapshot_items_version_id_item_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."item_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshots" ADD CONSTRAINT "snapshots_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_versions" ADD CONSTRAINT "item_versions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_readers" ADD CONSTRAINT "mail_readers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_tallies" ADD CONSTRAINT "mail_tallies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "address_checks" ADD CONSTRAINT "address_checks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_items" ADD CONSTRAINT "package_items_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_items" ADD CONSTRAINT "package_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_recipients" ADD CONSTRAINT "package_recipients_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_recipients" ADD CONSTRAINT "package_recipients_recipient_id_people_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_care_of_id_people_id_fk" FOREIGN KEY ("care_of_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alive_links" ADD CONSTRAINT "alive_links_report_id_verification_requests_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."verification_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifier_links" ADD CONSTRAINT "verifier_links_verifier_id_verifiers_id_fk" FOREIGN KEY ("verifier_id") REFERENCES "public"."verifiers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifiers" ADD CONSTRAINT "verifiers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_package_id_recipient_id_occurrence_index" ON "deliveries" USING btree ("package_id","recipient_id","occurrence");--> statement-breakpoint
CREATE INDEX "deliveries_owner_id_created_at_id_index" ON "deliveries" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "deliveries_recipient_id_index" ON "deliveries" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "deliveries_follow_up_at_index" ON "deliveries" USING btree ("follow_up_at");--> statement-breakpoint
CREATE INDEX "deliveries_await_mail_server" ON "deliveries" USING btree ("created_at") WHERE fail_reason = 'mail_server_down' and status in ('pending', 'failed');--> statement-breakpoint
CREATE INDEX "deliveries_pending" ON "deliveries" USING btree ("id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "delivery_wraps_snapshot_id_index" ON "delivery_wraps" USING btree ("snapshot_id");--> statement-breakpoint
CREATE INDEX "links_delivery_id_index" ON "links" USING btree ("delivery_id");--> statement-breakpoint
CREATE INDEX "snapshot_items_version_id_index" ON "snapshot_items" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "snapshots_package_id_index" ON "snapshots" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "item_versions_item_id_index" ON "item_versions" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "item_versions_kept" ON "item_versions" USING btree ("id") WHERE kept;--> statement-breakpoint
CREATE INDEX "item_versions_unfinished" ON "item_versions" USING btree ("touched_at") WHERE received_bytes <> size_bytes;--> statement-breakpoint
CREATE INDEX "items_owner_id_index" ON "items" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mail_readers_token" ON "mail_readers" USING btree ("stop_token_hash");--> statement-breakpoint
CREATE INDEX "notices_owner_id_sequence_index" ON "notices" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "address_checks_due" ON "address_checks" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "package_items_item" ON "package_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "package_recipients_person" ON "package_recipients" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "packages_owner" ON "packages" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "packages_due" ON "packages" USING btree ("next_due_at");--> statement-breakpoint
CREATE INDEX "packages_zone_data" ON "packages" USING btree ("zone_data") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "packages_courier_key" ON "packages" USING btree ("courier_key_id") WHERE state in ('active', 'paused');--> statement-breakpoint
CREATE INDEX "packages_stuck" ON "packages" USING btree ("stuck_since") WHERE stuck_since is not null;--> statement-breakpoint
CREATE INDEX "packages_deleted_drafts" ON "packages" USING btree ("id") WHERE deleted and activated_at is null;--> statement-breakpoint
CREATE INDEX "people_owner_id_index" ON "people" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "people_care_of_id_index" ON "people" USING btree ("care_of_id");--> statement-breakpoint
CREATE INDEX "alive_links_report_id_index" ON "alive_links" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "verification_requests_owner_id_index" ON "verification_requests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "verification_requests_next_step_at_index" ON "verification_requests" USING btree ("next_step_at");--> statement-breakpoint
CREATE INDEX "verification_requests_package_id_index" ON "verification_requests" USING btree ("package_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_standing_report" ON "verification_requests" USING btree ("package_id") WHERE stage not in ('rejected', 'cancelled');--> statement-breakpoint
CREATE INDEX "verifier_links_verifier_id_index" ON "verifier_links" USING btree ("verifier_id");--> statement-breakpoint
CREATE INDEX "verifiers_address_index" ON "verifiers" USING btree ("address");