-- Stamps each written row of a mirrored table with the next revision, so no operation can forget to.
-- The trigger's argument is the record's kind. A driver's writes hold the driver's row lock, so for
-- one driver revisions commit in rising order, and a phone's cursor never skips a change.
CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (owner_id, kind, id, revision)
  SELECT id, TG_ARGV[0], coalesce(NEW.id, OLD.id), nextval('revisions')
  -- The lock is already held on the write path; this covers a write made by hand.
  FROM (SELECT id FROM drivers WHERE id = coalesce(NEW.owner_id, OLD.owner_id) FOR NO KEY UPDATE) AS owner
  ON CONFLICT (owner_id, kind, id) DO UPDATE SET revision = excluded.revision;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE PROCEDURE mirror_table(mirrored regclass, kind text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s
     FOR EACH ROW EXECUTE FUNCTION record_change(%L)',
    mirrored, kind
  );
END
$$;
--> statement-breakpoint
CALL mirror_table('profiles', 'profile');
--> statement-breakpoint
CALL mirror_table('clients', 'client');
