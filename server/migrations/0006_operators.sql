-- The words of a name, without accents, for the operators' search. It needs no extension.
CREATE FUNCTION name_words(name text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(
  regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'), '[[:punct:]\u2018\u2019]', ' ', 'g'));
--> statement-breakpoint
CREATE INDEX users_by_name ON users USING gin (name_words(name));
--> statement-breakpoint
CREATE INDEX users_by_phone ON users (phone);
--> statement-breakpoint
CREATE INDEX users_by_instagram ON users (instagram) WHERE instagram IS NOT NULL;
--> statement-breakpoint
CREATE INDEX users_by_claim_reference ON users (claim_reference);
--> statement-breakpoint
-- These are only ever compared for equality, and the "C" collation builds them several times faster.
CREATE INDEX orders_by_delivery_email ON orders (delivery_email COLLATE "C");
--> statement-breakpoint
CREATE INDEX orders_by_former_delivery_email ON orders (former_delivery_email)
  WHERE former_delivery_email IS NOT NULL;
--> statement-breakpoint
CREATE INDEX orders_by_short_id ON orders (right(id::text, 8) COLLATE "C");
--> statement-breakpoint
CREATE INDEX payments_by_typed_id ON payments (upper(end_to_end_id COLLATE "C"));
--> statement-breakpoint
CREATE INDEX transfers_by_typed_id ON transfers (upper(provider_ref COLLATE "C"))
  WHERE provider_ref IS NOT NULL;
--> statement-breakpoint
CREATE INDEX order_history_disputes ON order_history (order_id, at) WHERE status = 'disputed';
--> statement-breakpoint
-- Until it has seen the new columns, the planner would guess at them.
ANALYZE orders, listings, transfers, payments, movements;
