CREATE TABLE "address_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"deputy_id" uuid NOT NULL,
	"epoch" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"address" text NOT NULL,
	"for_another" boolean NOT NULL,
	"proof" text NOT NULL,
	"stage" text NOT NULL,
	"awaited" text[] NOT NULL,
	"days_left" integer NOT NULL,
	"next_step_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deputies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"address" text NOT NULL,
	"is_handed_over" boolean DEFAULT false NOT NULL,
	"epoch" bigint NOT NULL,
	"counter" bigint DEFAULT 0 NOT NULL,
	"courier_key_id" text NOT NULL,
	"envelope" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deputy_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"enc_ward" text NOT NULL,
	"epoch" bigint NOT NULL,
	"counter" bigint DEFAULT 0 NOT NULL,
	"named_at" timestamp (3) with time zone NOT NULL,
	"told_until" timestamp (3) with time zone NOT NULL,
	"troubled_at" timestamp (3) with time zone,
	"look_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "trusted_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"trusted_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trusted_people" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"address" text NOT NULL,
	"roles" text[] NOT NULL,
	"answer" text NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"is_asked" boolean NOT NULL,
	"mail" text NOT NULL,
	"ask_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trusted_people_owner_id_address_unique" UNIQUE("owner_id","address")
);
--> statement-breakpoint
ALTER TABLE "delivery_wraps" ADD COLUMN "change" jsonb;--> statement-breakpoint
ALTER TABLE "address_changes" ADD CONSTRAINT "address_changes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deputies" ADD CONSTRAINT "deputies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deputies" ADD CONSTRAINT "deputies_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wards" ADD CONSTRAINT "wards_deputy_id_deputies_id_fk" FOREIGN KEY ("deputy_id") REFERENCES "public"."deputies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wards" ADD CONSTRAINT "wards_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wards" ADD CONSTRAINT "wards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trusted_links" ADD CONSTRAINT "trusted_links_trusted_id_trusted_people_id_fk" FOREIGN KEY ("trusted_id") REFERENCES "public"."trusted_people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trusted_people" ADD CONSTRAINT "trusted_people_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_changes_owner_id_index" ON "address_changes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "address_changes_next_step_at_index" ON "address_changes" USING btree ("next_step_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_change_done" ON "address_changes" USING btree ("subject_id") WHERE stage = 'done';--> statement-breakpoint
CREATE UNIQUE INDEX "one_change_under_way" ON "address_changes" USING btree ("subject_id") WHERE stage <> 'done';--> statement-breakpoint
CREATE INDEX "deputies_owner_id_address_index" ON "deputies" USING btree ("owner_id","address");--> statement-breakpoint
CREATE INDEX "deputies_person_id_index" ON "deputies" USING btree ("person_id");--> statement-breakpoint
CREATE UNIQUE INDEX "wards_deputy_id_person_id_index" ON "wards" USING btree ("deputy_id","person_id");--> statement-breakpoint
CREATE INDEX "wards_person_id_index" ON "wards" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "wards_owner_id_index" ON "wards" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "wards_look_at_index" ON "wards" USING btree ("look_at");--> statement-breakpoint
CREATE INDEX "trusted_links_trusted_id_index" ON "trusted_links" USING btree ("trusted_id");--> statement-breakpoint
CREATE INDEX "trusted_people_address_index" ON "trusted_people" USING btree ("address");--> statement-breakpoint
CREATE INDEX "trusted_people_ask_at_index" ON "trusted_people" USING btree ("ask_at");--> statement-breakpoint
CREATE TRIGGER deputy_removed AFTER DELETE ON wards
FOR EACH ROW EXECUTE FUNCTION note_in_journal('deputy_removed', 'id');--> statement-breakpoint
CREATE TRIGGER address_settled AFTER UPDATE ON wards FOR EACH ROW
WHEN (OLD.epoch <> NEW.epoch)
EXECUTE FUNCTION note_in_journal('address_settled', 'person_id', 'epoch');--> statement-breakpoint
CREATE TRIGGER change_stopped AFTER DELETE ON address_changes FOR EACH ROW
WHEN (OLD.stage <> 'done')
EXECUTE FUNCTION note_in_journal('change_stopped', 'id');
