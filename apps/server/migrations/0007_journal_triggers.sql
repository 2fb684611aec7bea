-- Whatever stops something is noted for the journal, so that a restore can stop it again.
-- The arguments are the entry's kind, the column that is its subject, and the columns to keep with it.
CREATE FUNCTION note_in_journal() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb := coalesce(to_jsonb(NEW), to_jsonb(OLD));
  whose uuid := coalesce(changed->>'owner_id', changed->>'id');
BEGIN
  -- The rows that go with an erased account need no entries of their own.
  IF TG_TABLE_NAME = 'users' OR EXISTS (SELECT FROM users WHERE id = whose) THEN
    INSERT INTO journal_entries (owner_id, kind, subject, detail)
    SELECT whose, TG_ARGV[0], changed->>TG_ARGV[1], coalesce(jsonb_object_agg(key, value), '{}')
    FROM jsonb_each(changed) WHERE key = ANY (TG_ARGV[2:]);
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER account_erased AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION note_in_journal('account_erased', 'id');--> statement-breakpoint
CREATE TRIGGER access_changed AFTER UPDATE ON users FOR EACH ROW
WHEN (OLD.keys IS NOT NULL AND (OLD.email, OLD.second_email, OLD.password_hash, OLD.keys)
  IS DISTINCT FROM (NEW.email, NEW.second_email, NEW.password_hash, NEW.keys))
EXECUTE FUNCTION note_in_journal('access_changed', 'id', 'email', 'second_email', 'password_hash', 'keys');--> statement-breakpoint
CREATE TRIGGER session_ended AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION note_in_journal('session_ended', 'token_hash');--> statement-breakpoint
CREATE TRIGGER item_deleted AFTER DELETE ON items
FOR EACH ROW EXECUTE FUNCTION note_in_journal('item_deleted', 'id');--> statement-breakpoint
CREATE TRIGGER person_deleted AFTER DELETE ON people
FOR EACH ROW EXECUTE FUNCTION note_in_journal('person_deleted', 'id');--> statement-breakpoint
CREATE TRIGGER address_changed AFTER UPDATE ON people FOR EACH ROW
WHEN ((OLD.email, OLD.care_of_id) IS DISTINCT FROM (NEW.email, NEW.care_of_id))
EXECUTE FUNCTION note_in_journal('address_changed', 'id');--> statement-breakpoint
CREATE TRIGGER birth_date_changed AFTER UPDATE ON people FOR EACH ROW
WHEN (OLD.birth_date IS DISTINCT FROM NEW.birth_date)
EXECUTE FUNCTION note_in_journal('birth_date_changed', 'id');--> statement-breakpoint
CREATE TRIGGER mail_stop_changed AFTER UPDATE ON mail_readers FOR EACH ROW
WHEN ((OLD.stopped, OLD.children_stopped) IS DISTINCT FROM (NEW.stopped, NEW.children_stopped))
EXECUTE FUNCTION note_in_journal('mail_stop_changed', 'address', 'stop_token_hash', 'stopped', 'children_stopped');--> statement-breakpoint
CREATE TRIGGER package_deleted AFTER UPDATE ON packages FOR EACH ROW
WHEN (NEW.deleted AND NOT OLD.deleted)
EXECUTE FUNCTION note_in_journal('package_deleted', 'id');--> statement-breakpoint
CREATE TRIGGER pause_changed AFTER UPDATE ON packages FOR EACH ROW
WHEN (OLD.state <> NEW.state AND 'paused' IN (OLD.state, NEW.state) AND NOT NEW.deleted)
EXECUTE FUNCTION note_in_journal('pause_changed', 'id', 'state');--> statement-breakpoint
CREATE TRIGGER tap_withdrawn AFTER UPDATE ON packages FOR EACH ROW
WHEN (OLD.manual_at IS NOT NULL AND NEW.manual_at IS NULL)
EXECUTE FUNCTION note_in_journal('tap_withdrawn', 'id');--> statement-breakpoint
CREATE TRIGGER package_edited AFTER UPDATE ON packages FOR EACH ROW
WHEN (OLD.state IN ('active', 'paused') AND NOT NEW.deleted AND (
  OLD.condition_tree <> NEW.condition_tree OR OLD.repeat_contents <> NEW.repeat_contents OR (NEW.key_cards AND NOT OLD.key_cards)))
EXECUTE FUNCTION note_in_journal('package_edited', 'id');--> statement-breakpoint
CREATE TRIGGER delivery_revoked AFTER UPDATE ON deliveries FOR EACH ROW
WHEN (NEW.status = 'revoked' AND OLD.status <> 'revoked')
EXECUTE FUNCTION note_in_journal('delivery_revoked', 'id', 'package_id', 'occurrence');--> statement-breakpoint
CREATE TRIGGER report_set_back AFTER UPDATE ON verification_requests FOR EACH ROW
WHEN ((OLD.stage <> NEW.stage AND NEW.stage IN ('cancelled', 'rejected')) OR NOT NEW.confirmed_by @> OLD.confirmed_by)
EXECUTE FUNCTION note_in_journal('report_set_back', 'id', 'stage', 'confirmed_by');--> statement-breakpoint
-- Saving a package deletes its contents and inserts them again, so what was taken out shows only at the commit.
CREATE FUNCTION note_removal_in_journal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'package_recipients' THEN
    PERFORM FROM package_recipients WHERE package_id = OLD.package_id AND recipient_id = OLD.recipient_id;
  ELSE
    -- A deleted item has an entry of its own.
    PERFORM WHERE EXISTS (SELECT FROM package_items WHERE package_id = OLD.package_id AND item_id = OLD.item_id)
      OR NOT EXISTS (SELECT FROM items WHERE id = OLD.item_id);
  END IF;
  IF NOT FOUND THEN
    INSERT INTO journal_entries (owner_id, kind, subject, detail)
    SELECT owner_id, 'package_edited', id, '{}' FROM packages WHERE id = OLD.package_id AND state <> 'draft' AND NOT deleted;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE CONSTRAINT TRIGGER recipient_removed AFTER DELETE ON package_recipients DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION note_removal_in_journal();--> statement-breakpoint
CREATE CONSTRAINT TRIGGER item_removed AFTER DELETE ON package_items DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION note_removal_in_journal();
