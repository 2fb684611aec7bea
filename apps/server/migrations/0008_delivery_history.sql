CREATE TABLE "mailing_events" (
	"delivery_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"first_at" timestamp (3) with time zone,
	"last_at" timestamp (3) with time zone,
	"times" integer NOT NULL,
	CONSTRAINT "mailing_events_delivery_id_round_kind_reason_pk" PRIMARY KEY("delivery_id","round","kind","reason")
);
--> statement-breakpoint
CREATE TABLE "mailings" (
	"delivery_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"cause" text NOT NULL,
	"address" text NOT NULL,
	"care_of_id" uuid,
	"key_card" boolean,
	"request_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailings_delivery_id_round_pk" PRIMARY KEY("delivery_id","round")
);
--> statement-breakpoint
CREATE TABLE "sent_items" (
	"package_id" uuid NOT NULL,
	"occurrence" integer NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"enc_title" text NOT NULL,
	CONSTRAINT "sent_items_package_id_occurrence_position_pk" PRIMARY KEY("package_id","occurrence","position")
);
--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "code_entered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mailing_events" ADD CONSTRAINT "mailing_events_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailings" ADD CONSTRAINT "mailings_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_items" ADD CONSTRAINT "sent_items_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_items" ADD CONSTRAINT "sent_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sent_items_item_id_index" ON "sent_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "deliveries_unsent" ON "deliveries" USING btree ("owner_id") WHERE sent_at is null;--> statement-breakpoint
-- Each stored delivery gives what its row knows. One that began a new round has lost what came before.
INSERT INTO mailings (delivery_id, round, cause, address, key_card, created_at)
SELECT id, 0, CASE WHEN round = (status = 'revoked')::int THEN 'release' ELSE 'unknown' END, address, key_cards, created_at
FROM deliveries LEFT JOIN delivery_wraps USING (id) WHERE occurrence IS NOT NULL;--> statement-breakpoint
-- "Opened" meant that the code was entered, which is all that the history says.
INSERT INTO mailing_events (delivery_id, round, kind, reason, first_at, last_at, times)
SELECT id, 0, kind, reason, known_at, known_at, 1
FROM deliveries, LATERAL (VALUES
  ('failed', fail_reason, NULL::timestamptz, fail_reason <> 'item_damaged'),
  ('mailed', '', sent_at, sent_at IS NOT NULL),
  ('code_entered', '', opened_at, opened_at IS NOT NULL),
  ('expired', '', expires_at, status = 'expired'),
  ('ended', '', NULL, status = 'revoked')
) AS known (kind, reason, known_at, happened)
WHERE occurrence IS NOT NULL AND happened;--> statement-breakpoint
UPDATE deliveries SET code_entered_at = opened_at WHERE status = 'opened';--> statement-breakpoint
INSERT INTO sent_items (package_id, occurrence, position, item_id, enc_title)
SELECT DISTINCT deliveries.package_id, occurrence, position, item_id, enc_title
FROM deliveries
JOIN delivery_wraps USING (id)
JOIN snapshot_items USING (snapshot_id)
JOIN item_versions ON item_versions.id = version_id
WHERE occurrence IS NOT NULL;
