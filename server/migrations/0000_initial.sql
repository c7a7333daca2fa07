CREATE SCHEMA "sandbox";
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"subject_hash" text NOT NULL,
	"kind" text NOT NULL,
	"address_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "throttles_subject_hash_kind_address_hash_pk" PRIMARY KEY("subject_hash","kind","address_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text,
	"email" text,
	"phone" text,
	"instagram" text,
	"pix_key_type" text,
	"pix_key" text,
	"password_hash" text,
	"claim_reference" text DEFAULT upper(right(gen_random_uuid()::text, 12)) NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_erased_when_deleted" CHECK (deleted_at is null or num_nonnulls(name, email, phone, instagram, pix_key_type, pix_key, password_hash) = 0)
);
--> statement-breakpoint
CREATE TABLE "event_dates" (
	"event_id" text NOT NULL,
	"id" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_dates_event_id_id_pk" PRIMARY KEY("event_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"venue_id" text NOT NULL,
	"image_url" text,
	"ticket_types" text[] NOT NULL,
	"status" text DEFAULT 'on_sale' NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faq_items" (
	"id" text NOT NULL,
	"language" text NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "faq_items_language_id_pk" PRIMARY KEY("language","id")
);
--> statement-breakpoint
CREATE TABLE "sectors" (
	"venue_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "sectors_venue_id_id_pk" PRIMARY KEY("venue_id","id")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"time_zone" text NOT NULL,
	"map_image_url" text NOT NULL,
	"map_width" double precision NOT NULL,
	"map_height" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"callback_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reconciliations" (
	"pass" text PRIMARY KEY NOT NULL,
	"read_until" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"date_id" text NOT NULL,
	"sector_id" text NOT NULL,
	"ticket_type" text NOT NULL,
	"quantity_total" smallint NOT NULL,
	"quantity_reserved" smallint DEFAULT 0 NOT NULL,
	"quantity_sold" smallint DEFAULT 0 NOT NULL,
	"unit_price_cents" integer NOT NULL,
	"state" text DEFAULT 'active' NOT NULL,
	"on_offer" boolean GENERATED ALWAYS AS (state = 'active' and quantity_reserved + quantity_sold < quantity_total) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_never_oversold" CHECK (quantity_reserved >= 0 and quantity_sold >= 0 and quantity_reserved + quantity_sold <= quantity_total)
);
--> statement-breakpoint
CREATE TABLE "order_history" (
	"order_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_history_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	"cause" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_history_order_id_position_pk" PRIMARY KEY("order_id","position")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"date_id" text NOT NULL,
	"qty" smallint NOT NULL,
	"unit_price_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"status" text NOT NULL,
	"last_cause" text NOT NULL,
	"hold_slot" smallint NOT NULL,
	"idempotency_key" text,
	"delivery_email" text,
	"delivery_note" text,
	"report_reason" text,
	"payment_token" text NOT NULL,
	"payment_ref" text,
	"pix_code" text,
	"charge_to_remove" boolean DEFAULT false NOT NULL,
	"claimed_until" timestamp (3) with time zone,
	"reserved_until" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_paymentToken_unique" UNIQUE("payment_token"),
	CONSTRAINT "orders_total" CHECK (qty > 0 and total_cents = qty * unit_price_cents + fee_cents)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"end_to_end_id" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"returned_cents" bigint DEFAULT 0 NOT NULL,
	"accepted" boolean NOT NULL,
	"settled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfer_attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"transfer_id" uuid NOT NULL,
	"route" text NOT NULL,
	"pix_key" text,
	"amount_cents" bigint NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"turns" integer DEFAULT 1 NOT NULL,
	"unanswered_at" timestamp (3) with time zone NOT NULL,
	"acknowledged" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"order_id" uuid NOT NULL,
	"payment_id" text NOT NULL,
	"recipient_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"route" text NOT NULL,
	"refusals" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"stalled_since" timestamp (3) with time zone,
	"taken_at" timestamp (3) with time zone,
	"held_at" timestamp (3) with time zone,
	"provider_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfers_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "flags_order_id_kind_pk" PRIMARY KEY("order_id","kind")
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_actions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"subject" text,
	"order_id" uuid,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox"."bank_account" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"faults" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"webhook_url" text,
	"webhook_set_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sandbox"."bank_charges" (
	"txid" text PRIMARY KEY NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_in_seconds" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sandbox"."bank_movements" (
	"reference" text PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sandbox"."bank_movements_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"txid" text,
	"returned_cents" bigint DEFAULT 0 NOT NULL,
	"request_id" text,
	"payment" text,
	"forced" boolean DEFAULT false NOT NULL,
	"pix_key" text,
	CONSTRAINT "bank_movements_within_payment" CHECK (returned_cents <= amount_cents)
);
--> statement-breakpoint
CREATE TABLE "sandbox"."clock_offset" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"milliseconds" bigint NOT NULL,
	"advances" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_dates" ADD CONSTRAINT "event_dates_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sectors" ADD CONSTRAINT "sectors_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_date_fk" FOREIGN KEY ("event_id","date_id") REFERENCES "public"."event_dates"("event_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD CONSTRAINT "transfer_attempts_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_payment_id_payments_end_to_end_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("end_to_end_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "throttles_expires_at_index" ON "throttles" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "event_dates_starts_at_event_id_index" ON "event_dates" USING btree ("starts_at","event_id");--> statement-breakpoint
CREATE INDEX "listings_on_offer" ON "listings" USING btree ("event_id","date_id","unit_price_cents","id") WHERE on_offer;--> statement-breakpoint
CREATE INDEX "listings_by_seller" ON "listings" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_hold_slot" ON "orders" USING btree ("buyer_id","hold_slot") WHERE status = 'reserved' and buyer_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_idempotency" ON "orders" USING btree ("buyer_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "orders_by_buyer" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_seller" ON "orders" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_listing" ON "orders" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "orders_to_send" ON "orders" USING btree ("seller_id") WHERE status = 'paid' and seller_id is not null;--> statement-breakpoint
CREATE INDEX "orders_holds" ON "orders" USING btree ("reserved_until") WHERE status = 'reserved' and reserved_until is not null;--> statement-breakpoint
CREATE INDEX "orders_delivered" ON "orders" USING btree ("delivered_at") WHERE status = 'delivered' and delivered_at is not null;--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("event_id","status","date_id") WHERE status in ('reserved', 'paid', 'delivered', 'disputed') and event_id is not null;--> statement-breakpoint
CREATE INDEX "orders_charges_to_remove" ON "orders" USING btree ("reserved_until") WHERE charge_to_remove;--> statement-breakpoint
CREATE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_accepted" ON "payments" USING btree ("order_id") WHERE accepted and order_id is not null;--> statement-breakpoint
CREATE INDEX "transfer_attempts_transfer_id_index" ON "transfer_attempts" USING btree ("transfer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_one_live" ON "transfer_attempts" USING btree ("transfer_id") WHERE state <> 'failed' and transfer_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payout" ON "transfers" USING btree ("order_id") WHERE kind = 'payout' and order_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_per_payment" ON "transfers" USING btree ("payment_id") WHERE status <> 'void' and payment_id is not null;--> statement-breakpoint
CREATE INDEX "transfers_order_id_index" ON "transfers" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "transfers_due" ON "transfers" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "transfers_unfinished" ON "transfers" USING btree ("recipient_id") WHERE status in ('pending', 'failed') and recipient_id is not null;--> statement-breakpoint
CREATE INDEX "operator_actions_order_id_index" ON "operator_actions" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "bank_payments_by_txid" ON "sandbox"."bank_movements" USING btree ("txid") WHERE kind = 'payment';--> statement-breakpoint
CREATE INDEX "bank_payments_by_time" ON "sandbox"."bank_movements" USING btree ("at") WHERE kind = 'payment';--> statement-breakpoint
CREATE UNIQUE INDEX "bank_refund_ids" ON "sandbox"."bank_movements" USING btree ("payment","request_id") WHERE kind = 'refund';--> statement-breakpoint
CREATE UNIQUE INDEX "bank_payout_ids" ON "sandbox"."bank_movements" USING btree ("request_id") WHERE kind = 'payout';