CALL mirror_table('mailings', 'mailing');
--> statement-breakpoint
-- Has the next sweep look at a client who is reminded automatically, so that it never looks at the
-- others. The trigger's argument names the column that holds the client's id.
CREATE FUNCTION ask_reminder_check() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO reminder_checks (owner_id, client_id, due_at)
  SELECT owner_id, id, 'epoch' FROM clients
  WHERE owner_id = NEW.owner_id AND id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND reminds_automatically
  ON CONFLICT (owner_id, client_id) DO UPDATE SET due_at = excluded.due_at;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER ask_reminder_check AFTER UPDATE OF overdue ON invoices
FOR EACH ROW WHEN (NEW.overdue AND NOT OLD.overdue) EXECUTE FUNCTION ask_reminder_check('client_id');
--> statement-breakpoint
CREATE TRIGGER ask_reminder_check AFTER UPDATE OF reminds_automatically, email, billing_email ON clients
FOR EACH ROW WHEN (NEW.reminds_automatically) EXECUTE FUNCTION ask_reminder_check('id');
--> statement-breakpoint
CREATE TRIGGER ask_reminder_check AFTER UPDATE OF status ON mailings
FOR EACH ROW EXECUTE FUNCTION ask_reminder_check('client_id');
