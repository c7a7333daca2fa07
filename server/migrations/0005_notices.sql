-- Whatever puts a listing on offer, or lowers its price, leaves a row for the alerts' sweep. The
-- cost to the writer is the same for one alert as for ten thousand.
CREATE FUNCTION note_fresh_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM alerts WHERE event_id = NEW.event_id) THEN
    INSERT INTO fresh_offers (listing_id) VALUES (NEW.id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER listings_fresh_offer AFTER INSERT ON listings
FOR EACH ROW WHEN (NEW.on_offer) EXECUTE FUNCTION note_fresh_offer();
--> statement-breakpoint
CREATE TRIGGER listings_renewed_offer AFTER UPDATE ON listings
FOR EACH ROW WHEN (NEW.on_offer AND (NOT OLD.on_offer OR NEW.unit_price_cents < OLD.unit_price_cents))
EXECUTE FUNCTION note_fresh_offer();
--> statement-breakpoint
-- With no due time, an order gets only the reminders that come after the sweep's first look at it.
INSERT INTO reminders (order_id)
SELECT o.id FROM orders o JOIN event_dates d ON d.event_id = o.event_id AND d.id = o.date_id
WHERE o.status IN ('paid', 'delivered') OR (o.status = 'completed' AND d.starts_at > now());
