CALL mirror_table('transmissions', 'transmission');
--> statement-breakpoint
-- Notes each ledger entry of a connected driver in the transaction that makes it. None is missed or
-- noted twice, issuing takes no extra round trip, and the sweep never looks at an idle driver.
CREATE FUNCTION note_platform_arrival() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO platform_arrivals (owner_id, kind, record_id, vat_returns)
  SELECT owner_id, NEW.kind, NEW.record_id, vat_returns FROM platform_connections WHERE owner_id = NEW.owner_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER note_platform_arrival AFTER INSERT ON ledger_entries
FOR EACH ROW EXECUTE FUNCTION note_platform_arrival();
