-- Adds a VAT breakdown to a day's totals or, with a sign of -1, takes it away.
CREATE VIEW day_movements (basis, day, sign, breakdown) AS SELECT NULL, NULL, NULL, NULL WHERE false;
--> statement-breakpoint
CREATE TRIGGER day_movement INSTEAD OF INSERT ON day_movements BEGIN
  INSERT INTO day_totals (basis, day, vat_rate, net, vat)
  SELECT new.basis, new.day, value ->> '$.vatRate',
    new.sign * (value ->> '$.net'), new.sign * (value ->> '$.vat')
  FROM json_each(new.breakdown) WHERE true
  ON CONFLICT (basis, day, vat_rate) DO UPDATE
  SET net = net + excluded.net, vat = vat + excluded.vat;
END;
--> statement-breakpoint
-- The dates and amounts counted here never change, so an update needs no trigger.
CREATE TRIGGER payment_counted AFTER INSERT ON payments BEGIN
  INSERT INTO day_movements
  SELECT 'paid', new.paid_on, 1, value -> '$.vatBreakdown' FROM json_each(new.record, '$.allocations');
  INSERT INTO day_movements
  SELECT 'taxable', new.paid_on, 1, value -> '$.vatBreakdown' FROM json_each(new.record, '$.allocations')
  WHERE NOT value ->> '$.vatOnDebits';
END;
--> statement-breakpoint
CREATE TRIGGER payment_uncounted AFTER DELETE ON payments BEGIN
  INSERT INTO day_movements
  SELECT 'paid', old.paid_on, -1, value -> '$.vatBreakdown' FROM json_each(old.record, '$.allocations');
  INSERT INTO day_movements
  SELECT 'taxable', old.paid_on, -1, value -> '$.vatBreakdown' FROM json_each(old.record, '$.allocations')
  WHERE NOT value ->> '$.vatOnDebits';
END;
--> statement-breakpoint
CREATE TRIGGER invoice_counted AFTER INSERT ON invoices WHEN new.record ->> '$.vatOnDebits' BEGIN
  INSERT INTO day_movements
  VALUES ('taxable', new.record ->> '$.issuedOn', 1, new.record -> '$.vatBreakdown');
END;
--> statement-breakpoint
CREATE TRIGGER invoice_uncounted AFTER DELETE ON invoices WHEN old.record ->> '$.vatOnDebits' BEGIN
  INSERT INTO day_movements
  VALUES ('taxable', old.record ->> '$.issuedOn', -1, old.record -> '$.vatBreakdown');
END;
--> statement-breakpoint
CREATE TRIGGER credit_note_counted AFTER INSERT ON credit_notes WHEN new.record ->> '$.vatOnDebits' BEGIN
  INSERT INTO day_movements
  VALUES ('taxable', new.record ->> '$.issuedOn', -1, new.record -> '$.vatBreakdown');
END;
--> statement-breakpoint
CREATE TRIGGER credit_note_uncounted AFTER DELETE ON credit_notes WHEN old.record ->> '$.vatOnDebits' BEGIN
  INSERT INTO day_movements
  VALUES ('taxable', old.record ->> '$.issuedOn', 1, old.record -> '$.vatBreakdown');
END;
