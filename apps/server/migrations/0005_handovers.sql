CALL mirror_table('handovers', 'handover');
--> statement-breakpoint
-- A partnership's row is deleted only with one of its two accounts. The answers kept for the other
-- driver's retries name that account, so they go too.
CREATE FUNCTION forget_answers_about_partner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM idempotency_keys
  WHERE owner_id IN (OLD.inviter_id, OLD.invitee_id)
    AND answer ->> 'partnerId' IN (OLD.inviter_id::text, OLD.invitee_id::text);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER forget_answers_about_partner AFTER DELETE ON partnerships
FOR EACH ROW EXECUTE FUNCTION forget_answers_about_partner();
