ALTER TABLE "package_items" ADD COLUMN "occasion" text;--> statement-breakpoint
ALTER TABLE "packages" ADD COLUMN "remind_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "packages_remind" ON "packages" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
UPDATE "packages" SET "remind_at" = "next_due_at" - interval '72 hours'
WHERE "state" = 'active' AND "repeat_contents" <> 'everything';--> statement-breakpoint
-- An item that is moved to another occasion is taken out of the one that it had.
CREATE OR REPLACE FUNCTION note_removal_in_journal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'package_recipients' THEN
    PERFORM FROM package_recipients WHERE package_id = OLD.package_id AND recipient_id = OLD.recipient_id;
  ELSE
    -- A deleted item has an entry of its own.
    PERFORM WHERE NOT EXISTS (SELECT FROM items WHERE id = OLD.item_id) OR EXISTS (
      SELECT FROM package_items WHERE package_id = OLD.package_id AND item_id = OLD.item_id
        AND (OLD.occasion IS NULL OR occasion = OLD.occasion));
  END IF;
  IF NOT FOUND THEN
    INSERT INTO journal_entries (owner_id, kind, subject, detail)
    SELECT owner_id, 'package_edited', id, '{}' FROM packages WHERE id = OLD.package_id AND state <> 'draft' AND NOT deleted;
  END IF;
  RETURN NULL;
END $$;
