-- Which of an owner's items, people and packages each transaction touched, so that a refresh reads only those.
-- It is no part of the vault, so it has a schema of its own, which backups leave out.
CREATE SCHEMA sync;--> statement-breakpoint
-- No two transactions write the same row, so noting a change never waits.
CREATE TABLE sync.changes (
  owner_id uuid NOT NULL,
  xid bigint NOT NULL DEFAULT pg_current_xact_id()::text::bigint,
  kind text NOT NULL,
  id uuid NOT NULL,
  PRIMARY KEY (owner_id, xid, kind, id)
);--> statement-breakpoint
-- Once a statement, since one statement can write a thousand rows.
CREATE FUNCTION sync.note_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
  WHEN 'users' THEN
    -- An account that is restored may differ in any way from what a device last fetched.
    INSERT INTO sync.changes (owner_id, kind, id) SELECT id, 'everything', id FROM touched ON CONFLICT DO NOTHING;
  WHEN 'items', 'packages' THEN
    INSERT INTO sync.changes (owner_id, kind, id) SELECT owner_id, TG_TABLE_NAME, id FROM touched ON CONFLICT DO NOTHING;
  WHEN 'people' THEN
    -- A child's row tells how mail to their carer's address fares.
    INSERT INTO sync.changes (owner_id, kind, id)
    SELECT owner_id, 'people', id FROM touched
    UNION ALL SELECT owner_id, 'people', id FROM people WHERE care_of_id = ANY (ARRAY(SELECT id FROM touched))
    ON CONFLICT DO NOTHING;
  WHEN 'item_versions', 'item_thumbnails' THEN
    INSERT INTO sync.changes (owner_id, kind, id)
    SELECT owner_id, 'items', id FROM items WHERE id = ANY (ARRAY(SELECT item_id FROM touched)) ON CONFLICT DO NOTHING;
  WHEN 'package_items', 'package_recipients' THEN
    INSERT INTO sync.changes (owner_id, kind, id)
    SELECT owner_id, 'packages', id FROM packages WHERE id = ANY (ARRAY(SELECT DISTINCT package_id FROM touched))
    ON CONFLICT DO NOTHING;
  WHEN 'deliveries' THEN
    INSERT INTO sync.changes (owner_id, kind, id)
    SELECT DISTINCT owner_id, 'packages', package_id FROM touched ON CONFLICT DO NOTHING;
  WHEN 'mailing_events' THEN
    -- A mail that left just as its delivery was revoked.
    INSERT INTO sync.changes (owner_id, kind, id)
    SELECT owner_id, 'packages', package_id FROM deliveries
    WHERE id = ANY (ARRAY(SELECT delivery_id FROM touched WHERE kind = 'mailed')) AND status = 'revoked'
    ON CONFLICT DO NOTHING;
  END CASE;
  RETURN NULL;
END $$;--> statement-breakpoint
-- For a row about an address or a deputy: notes those whose mail goes there, those it names, and all who have a deputy.
CREATE FUNCTION sync.note_people() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  versions jsonb[] := ARRAY[to_jsonb(OLD), to_jsonb(NEW)];
  whose uuid := coalesce(versions[1], versions[2])->>'owner_id';
  addresses text[] := ARRAY(SELECT one->>'address' FROM unnest(versions) one);
BEGIN
  INSERT INTO sync.changes (owner_id, kind, id)
  WITH readers AS (SELECT id FROM people WHERE owner_id = whose AND email = ANY (addresses))
  SELECT whose, 'people', id FROM (
    SELECT id FROM readers
    UNION SELECT id FROM people WHERE care_of_id = ANY (ARRAY(SELECT id FROM readers))
    UNION SELECT person_id FROM wards WHERE owner_id = whose
    UNION SELECT coalesce(one->>'person_id', one->>'subject_id')::uuid FROM unnest(versions) one
  ) concerned WHERE id IS NOT NULL
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;--> statement-breakpoint
DO $$
DECLARE
  watched text;
BEGIN
  FOREACH watched IN ARRAY '{items,item_versions,item_thumbnails,people,packages,package_items,package_recipients,deliveries}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER sync_insert AFTER INSERT ON %I REFERENCING NEW TABLE AS touched EXECUTE FUNCTION sync.note_rows()', watched);
    EXECUTE format('CREATE TRIGGER sync_update AFTER UPDATE ON %I REFERENCING NEW TABLE AS touched EXECUTE FUNCTION sync.note_rows()', watched);
    EXECUTE format('CREATE TRIGGER sync_delete AFTER DELETE ON %I REFERENCING OLD TABLE AS touched EXECUTE FUNCTION sync.note_rows()', watched);
  END LOOP;
  FOREACH watched IN ARRAY '{verifiers,trusted_people,deputies,wards,address_changes}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER sync_change AFTER INSERT OR UPDATE OR DELETE ON %I FOR EACH ROW EXECUTE FUNCTION sync.note_people()', watched);
  END LOOP;
END $$;--> statement-breakpoint
-- Only its envelopes are ever updated, and a refresh brings none.
DROP TRIGGER sync_update ON package_recipients;--> statement-breakpoint
CREATE TRIGGER sync_insert AFTER INSERT ON users REFERENCING NEW TABLE AS touched EXECUTE FUNCTION sync.note_rows();--> statement-breakpoint
CREATE TRIGGER sync_insert AFTER INSERT ON mailing_events REFERENCING NEW TABLE AS touched EXECUTE FUNCTION sync.note_rows();--> statement-breakpoint
CREATE TRIGGER sync_insert AFTER INSERT ON mail_readers FOR EACH ROW WHEN (NEW.stopped) EXECUTE FUNCTION sync.note_people();--> statement-breakpoint
CREATE TRIGGER sync_delete AFTER DELETE ON mail_readers FOR EACH ROW WHEN (OLD.stopped) EXECUTE FUNCTION sync.note_people();--> statement-breakpoint
CREATE TRIGGER sync_update AFTER UPDATE ON mail_readers FOR EACH ROW
WHEN ((OLD.stopped, OLD.children_stopped) IS DISTINCT FROM (NEW.stopped, NEW.children_stopped))
EXECUTE FUNCTION sync.note_people();
