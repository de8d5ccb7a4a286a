CREATE TRIGGER invoice_added AFTER INSERT ON invoices BEGIN
  INSERT INTO client_totals (client_id, client_name, invoiced)
  VALUES (new.client_id, new.record ->> '$.clientName', new.gross - new.credited)
  ON CONFLICT (client_id) DO UPDATE
  SET invoiced = invoiced + excluded.invoiced, client_name = excluded.client_name;
END;
--> statement-breakpoint
CREATE TRIGGER invoice_changed AFTER UPDATE ON invoices BEGIN
  UPDATE client_totals SET invoiced = invoiced - (old.gross - old.credited)
  WHERE client_id = old.client_id;
  INSERT INTO client_totals (client_id, client_name, invoiced)
  VALUES (new.client_id, new.record ->> '$.clientName', new.gross - new.credited)
  ON CONFLICT (client_id) DO UPDATE SET invoiced = invoiced + excluded.invoiced;
END;
--> statement-breakpoint
CREATE TRIGGER invoice_removed AFTER DELETE ON invoices BEGIN
  UPDATE client_totals SET invoiced = invoiced - (old.gross - old.credited)
  WHERE client_id = old.client_id;
END;
--> statement-breakpoint
-- A payment never changes, so one that arrives a second time needs no trigger.
CREATE TRIGGER payment_added AFTER INSERT ON payments BEGIN
  INSERT INTO month_totals (month, collected)
  VALUES (date(new.paid_on, 'start of month'), new.amount)
  ON CONFLICT (month) DO UPDATE SET collected = collected + excluded.collected;
  INSERT INTO allocations (invoice_id, payment_id)
  SELECT value ->> '$.invoiceId', new.id FROM json_each(new.record, '$.allocations');
END;
--> statement-breakpoint
CREATE TRIGGER payment_removed AFTER DELETE ON payments BEGIN
  UPDATE month_totals SET collected = collected - old.amount
  WHERE month = date(old.paid_on, 'start of month');
  DELETE FROM allocations WHERE payment_id = old.id;
END;
