-- Guards the legal archive. Only the retention purge, which first runs
-- `SET LOCAL vtc.purge = 'on'`, may delete from it, and nothing may rewrite it.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND current_setting('vtc.purge', true) = 'on' THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION '% on % is refused: the archive is immutable', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END
$$;
--> statement-breakpoint
CREATE TRIGGER refuse_change
BEFORE DELETE OR UPDATE OF owner_id, id, number, retain_until, snapshot, logo_hash ON documents
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refuse_new_hash BEFORE UPDATE OF pdf_hash, xml_hash ON documents
FOR EACH ROW WHEN (OLD.pdf_hash IS NOT NULL) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON documents EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON document_duplicates
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON archived_logos
FOR EACH ROW EXECUTE FUNCTION refuse_change();
