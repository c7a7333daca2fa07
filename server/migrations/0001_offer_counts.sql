CREATE TABLE "offer_counts" (
	"event_id" text NOT NULL,
	"date_id" text NOT NULL,
	"sector_id" text NOT NULL,
	"part" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offer_counts_part_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tickets" integer NOT NULL,
	CONSTRAINT "offer_counts_event_id_date_id_sector_id_part_pk" PRIMARY KEY("event_id","date_id","sector_id","part")
);
--> statement-breakpoint
CREATE INDEX "listings_on_offer_by_sector" ON "listings" USING btree ("event_id","date_id","sector_id","unit_price_cents","id") WHERE on_offer and sector_id is not null;--> statement-breakpoint
CREATE FUNCTION tickets_on_offer(listing listings) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
	SELECT CASE WHEN listing.on_offer
		THEN listing.quantity_total - listing.quantity_reserved - listing.quantity_sold ELSE 0 END
$$;--> statement-breakpoint
-- A listing is never deleted, and never changes its event, date or sector.
CREATE FUNCTION count_offer() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	change integer := tickets_on_offer(new) - tickets_on_offer(old);
BEGIN
	IF change = 0 THEN RETURN NULL; END IF;
	UPDATE offer_counts SET tickets = tickets + change
	WHERE (event_id, date_id, sector_id, part) = (
		SELECT event_id, date_id, sector_id, part FROM offer_counts
		WHERE (event_id, date_id, sector_id) = (new.event_id, new.date_id, new.sector_id)
		LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED);
	IF NOT found THEN
		INSERT INTO offer_counts (event_id, date_id, sector_id, tickets)
		VALUES (new.event_id, new.date_id, new.sector_id, change);
	END IF;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER listings_count_offer AFTER INSERT OR UPDATE ON listings
	FOR EACH ROW EXECUTE FUNCTION count_offer();--> statement-breakpoint
INSERT INTO offer_counts (event_id, date_id, sector_id, tickets)
SELECT event_id, date_id, sector_id, sum(tickets_on_offer(listings)) FROM listings
WHERE on_offer GROUP BY event_id, date_id, sector_id;
