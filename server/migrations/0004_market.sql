DROP TRIGGER listings_count_offer ON listings;--> statement-breakpoint
DROP FUNCTION count_offer;--> statement-breakpoint
-- Stored searches take the new form: letters and digits alone, with the venue's name.
UPDATE events e SET search_text = (
	SELECT string_agg(regexp_replace(lower(normalize(part, NFKD)),
		'[\u0001-/:-@[-`{-\u00bf\u00d7\u00f7\u02b0-\u036f\u2000-\u2bff\u3000-\u3004\ufe00-\ufe0f\U0001f000-\U0001faff]',
		'', 'g'), ' ')
	FROM unnest(ARRAY[e.search_text, v.name]) part)
FROM venues v WHERE v.id = e.venue_id;--> statement-breakpoint
UPDATE listings l SET quantity_refunded = refunded.qty
FROM (SELECT listing_id, sum(qty) AS qty FROM orders WHERE status = 'refunded' GROUP BY listing_id) refunded
WHERE l.id = refunded.listing_id;--> statement-breakpoint
-- A paid order from 0.1.0 has until its date starts.
UPDATE orders o SET deliver_by = d.starts_at,
	paid_at = (SELECT min(at) FROM order_history WHERE order_id = o.id AND status = 'paid')
FROM event_dates d WHERE o.status = 'paid' AND d.event_id = o.event_id AND d.id = o.date_id;--> statement-breakpoint
DELETE FROM offer_counts;--> statement-breakpoint
INSERT INTO offer_counts (event_id, date_id, sector_id, ticket_type, tickets, held)
SELECT event_id, date_id, sector_id, ticket_type, sum(tickets_on_offer(listings)), sum(quantity_reserved)
FROM listings WHERE on_offer OR quantity_reserved > 0
GROUP BY event_id, date_id, sector_id, ticket_type;--> statement-breakpoint
CREATE FUNCTION add_to_offer_count(
	of_event text, of_date text, of_sector text, of_type text, more_tickets bigint, more_held bigint
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
	UPDATE offer_counts SET tickets = tickets + more_tickets, held = held + more_held
	WHERE (event_id, date_id, sector_id, part) = (
		SELECT event_id, date_id, sector_id, part FROM offer_counts
		WHERE (event_id, date_id, sector_id, ticket_type) = (of_event, of_date, of_sector, of_type)
		LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED);
	IF NOT found THEN
		INSERT INTO offer_counts (event_id, date_id, sector_id, ticket_type, tickets, held)
		VALUES (of_event, of_date, of_sector, of_type, more_tickets, more_held);
	END IF;
END
$$;--> statement-breakpoint
-- Once for each statement, so that one which changes many listings writes each count once.
CREATE FUNCTION count_new_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM add_to_offer_count(event_id, date_id, sector_id, ticket_type,
		sum(tickets_on_offer(l)), sum(quantity_reserved))
	FROM after l GROUP BY event_id, date_id, sector_id, ticket_type;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE FUNCTION count_changed_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM add_to_offer_count(event_id, date_id, sector_id, ticket_type, sum(tickets), sum(held))
	FROM (
		SELECT event_id, date_id, sector_id, ticket_type,
			tickets_on_offer(l) AS tickets, quantity_reserved AS held FROM after l
		UNION ALL
		SELECT event_id, date_id, sector_id, ticket_type,
			-tickets_on_offer(l), -quantity_reserved FROM before l) change
	GROUP BY event_id, date_id, sector_id, ticket_type
	HAVING sum(tickets) <> 0 OR sum(held) <> 0;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER listings_count_new_offers AFTER INSERT ON listings
	REFERENCING NEW TABLE AS after FOR EACH STATEMENT EXECUTE FUNCTION count_new_offers();--> statement-breakpoint
CREATE TRIGGER listings_count_changed_offers AFTER UPDATE ON listings
	REFERENCING OLD TABLE AS before NEW TABLE AS after
	FOR EACH STATEMENT EXECUTE FUNCTION count_changed_offers();--> statement-breakpoint
INSERT INTO payout_totals (seller_id, sales, cents)
SELECT recipient_id, count(*), sum(amount_cents) FROM transfers
WHERE kind = 'payout' AND status = 'paid' GROUP BY recipient_id;--> statement-breakpoint
CREATE FUNCTION count_payout() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	is_paid integer := (new.status = 'paid')::integer;
	was_paid integer := coalesce((old.status = 'paid')::integer, 0);
BEGIN
	IF is_paid + was_paid > 0 THEN
		INSERT INTO payout_totals AS total (seller_id, sales, cents)
		VALUES (new.recipient_id, is_paid - was_paid,
			is_paid * new.amount_cents - was_paid * coalesce(old.amount_cents, 0))
		ON CONFLICT (seller_id) DO UPDATE
		SET sales = total.sales + excluded.sales, cents = total.cents + excluded.cents;
	END IF;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER transfers_count_payout AFTER INSERT OR UPDATE OF status, amount_cents ON transfers
	FOR EACH ROW WHEN (new.kind = 'payout') EXECUTE FUNCTION count_payout();
