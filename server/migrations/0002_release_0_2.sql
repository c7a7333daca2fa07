CREATE TABLE "company" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"tax_id" text NOT NULL,
	"address" text NOT NULL,
	"email" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_pages" (
	"id" text NOT NULL,
	"language" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "legal_pages_id_language_pk" PRIMARY KEY("id","language")
);
--> statement-breakpoint
CREATE TABLE "starter_content" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_totals" (
	"seller_id" uuid PRIMARY KEY NOT NULL,
	"sales" integer NOT NULL,
	"cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"day" date NOT NULL,
	"writer" integer NOT NULL,
	"payments" integer NOT NULL,
	"refunds" integer NOT NULL,
	"payouts" integer NOT NULL,
	"received_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"paid_out_cents" bigint DEFAULT 0 NOT NULL,
	"fee_cents" bigint DEFAULT 0 NOT NULL,
	"open_orders_cents" bigint DEFAULT 0 NOT NULL,
	"unsent_payouts_cents" bigint DEFAULT 0 NOT NULL,
	"unsent_refunds_cents" bigint DEFAULT 0 NOT NULL,
	"loss_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "daily_totals_day_writer_pk" PRIMARY KEY("day","writer")
);
--> statement-breakpoint
CREATE TABLE "last_audit" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"at" timestamp (3) with time zone,
	"problems" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"payment_id" text NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "movements_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"end_to_end_id" text,
	"received_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"paid_out_cents" bigint DEFAULT 0 NOT NULL,
	"fee_cents" bigint DEFAULT 0 NOT NULL,
	"open_orders_cents" bigint DEFAULT 0 NOT NULL,
	"unsent_payouts_cents" bigint DEFAULT 0 NOT NULL,
	"unsent_refunds_cents" bigint DEFAULT 0 NOT NULL,
	"loss_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "movements_payment_id_position_pk" PRIMARY KEY("payment_id","position")
);
--> statement-breakpoint
CREATE TABLE "send_slots" (
	"slot" integer PRIMARY KEY NOT NULL,
	"taken_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfer_pause" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"paused_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"user_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"date_id" text,
	"max_price_cents" integer,
	"stop_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"due_at" timestamp (3) with time zone,
	"told_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_user_id_event_id_pk" PRIMARY KEY("user_id","event_id"),
	CONSTRAINT "alerts_stopToken_unique" UNIQUE("stop_token")
);
--> statement-breakpoint
CREATE TABLE "code_requests" (
	"asker_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fresh_offers" (
	"listing_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"mail_id" bigint NOT NULL,
	"address_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"order_id" uuid,
	"event_id" text,
	"date_id" text,
	"amount_cents" bigint,
	"read" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_mailings" (
	"kind" text PRIMARY KEY NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outgoing_mail" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outgoing_mail_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"priority" smallint NOT NULL,
	"user_id" uuid,
	"operator_id" uuid,
	"notice_id" bigint,
	"address" text,
	"count" integer,
	"claimed_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"language" text DEFAULT 'pt-BR' NOT NULL,
	"password_hash" text,
	"code_secret" text,
	"last_code_step" integer DEFAULT 0 NOT NULL,
	"invitation_hash" text,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "operators_invitationHash_unique" UNIQUE("invitation_hash")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhook_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"is_registered" boolean NOT NULL,
	"refusal" text
);
--> statement-breakpoint
CREATE TABLE "sandbox"."bank_failed_payouts" (
	"request_id" text PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"amount_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox"."mail_faults" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"down" boolean NOT NULL,
	"rejected_hashes" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox"."mail_messages" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sandbox"."mail_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient_hash" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
DROP INDEX "listings_on_offer_by_sector";--> statement-breakpoint
DROP INDEX "orders_to_send";--> statement-breakpoint
DROP INDEX "orders_open";--> statement-breakpoint
DROP INDEX "transfer_attempts_one_live";--> statement-breakpoint
DROP INDEX "transfers_one_payout";--> statement-breakpoint
DROP INDEX "transfers_one_per_payment";--> statement-breakpoint
DROP INDEX "transfers_due";--> statement-breakpoint
DROP INDEX "payments_one_accepted";--> statement-breakpoint
DROP INDEX "transfers_unfinished";--> statement-breakpoint
ALTER TABLE "flags" DROP CONSTRAINT "flags_order_id_kind_pk";--> statement-breakpoint
ALTER TABLE "flags" ALTER COLUMN "order_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pix_key_held_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "password_reset_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'pt-BR' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_refused_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "trusted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_dates" ADD COLUMN "ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_dates" ADD COLUMN "closes_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(ends_at, starts_at)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "event_dates" ADD COLUMN "label" text;--> statement-breakpoint
ALTER TABLE "event_dates" ADD COLUMN "status" text DEFAULT 'on_sale' NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "type_notes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "quantity_refunded" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "delivery" text DEFAULT 'before_show' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "details" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "former_starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "offer_counts" ADD COLUMN "ticket_type" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "offer_counts" ADD COLUMN "held" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivery" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "details" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "former_delivery_email" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "buyer_note" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivered_to" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivery_note_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "seller_reply" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "ruling_message" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "former_starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "former_venue_id" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "code_missed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "unpaid_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "cancellation_pending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "abandoned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "paid_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "email_corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "deliver_by" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "claimed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "is_spent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "rests_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "blame" text;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "failure_reason" text;--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "returned_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "reason" text DEFAULT 'sale' NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "sent_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "trouble" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "trouble_detail" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "holds" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "counts_as_early" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "paid_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "key_ending" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "check_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "debt_status" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "debt_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "debt_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "event_id" text;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "pix_id" text;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "subject" text GENERATED ALWAYS AS (coalesce(order_id::text, user_id::text, event_id, pix_id)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "amount_cents" bigint;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "details" jsonb;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD COLUMN "operator_id" uuid;--> statement-breakpoint
ALTER TABLE "sandbox"."bank_account" ADD COLUMN "webhook_skips_mtls" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payout_totals" ADD CONSTRAINT "payout_totals_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "movements_by_time" ON "movements" USING btree ("at","position");--> statement-breakpoint
CREATE INDEX "movements_losses" ON "movements" USING btree ("at") WHERE loss_cents <> 0;--> statement-breakpoint
CREATE INDEX "alerts_event_id_index" ON "alerts" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "alerts_due" ON "alerts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "code_requests_asker_hash_expires_at_index" ON "code_requests" USING btree ("asker_hash","expires_at");--> statement-breakpoint
CREATE INDEX "code_requests_expires_at_index" ON "code_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "mailed_codes_user_id_index" ON "mailed_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mailed_codes_expires_at_index" ON "mailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","read","at","id");--> statement-breakpoint
CREATE INDEX "notices_at_index" ON "notices" USING btree ("at");--> statement-breakpoint
CREATE INDEX "outgoing_mail_due" ON "outgoing_mail" USING btree ("priority","due_at","id");--> statement-breakpoint
CREATE INDEX "outgoing_mail_user_id_index" ON "outgoing_mail" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reminders_due_at_index" ON "reminders" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "operators_email" ON "operators" USING btree ("email") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "mail_messages_recipient_hash_position_index" ON "sandbox"."mail_messages" USING btree ("recipient_hash","position");--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_dates_ends_at_index" ON "event_dates" USING btree ("ends_at") WHERE ends_at is not null;--> statement-breakpoint
CREATE INDEX "listings_on_offer_by_kind" ON "listings" USING btree ("event_id","date_id","sector_id","ticket_type","unit_price_cents","id") WHERE on_offer;--> statement-breakpoint
CREATE INDEX "listings_by_date" ON "listings" USING btree ("event_id","date_id");--> statement-breakpoint
CREATE INDEX "orders_open_by_seller" ON "orders" USING btree ("seller_id","status","deliver_by","id") WHERE status in ('reserved', 'paid', 'delivered', 'disputed') and seller_id is not null;--> statement-breakpoint
CREATE INDEX "orders_funded_by_buyer" ON "orders" USING btree ("buyer_id") WHERE status in ('paid', 'delivered', 'disputed') and buyer_id is not null;--> statement-breakpoint
CREATE INDEX "orders_abandoned_by_buyer" ON "orders" USING btree ("buyer_id","event_id","abandoned_at") WHERE abandoned_at is not null;--> statement-breakpoint
CREATE INDEX "orders_abandoned" ON "orders" USING btree ("abandoned_at") WHERE abandoned_at is not null;--> statement-breakpoint
CREATE INDEX "orders_open_by_date" ON "orders" USING btree ("event_id","date_id","status","reserved_until") WHERE status in ('reserved', 'paid', 'delivered', 'disputed') and event_id is not null;--> statement-breakpoint
CREATE INDEX "orders_cancellation_pending" ON "orders" USING btree ("event_id") WHERE cancellation_pending;--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_one_open" ON "transfer_attempts" USING btree ("transfer_id") WHERE state = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_of_each_kind" ON "transfers" USING btree ("payment_id","kind") WHERE status <> 'void';--> statement-breakpoint
CREATE INDEX "transfers_due_by_route" ON "transfers" USING btree ("route","due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "transfers_early" ON "transfers" USING btree ("recipient_id") WHERE counts_as_early;--> statement-breakpoint
CREATE INDEX "transfers_to_check" ON "transfers" USING btree ("check_at") WHERE check_at is not null;--> statement-breakpoint
CREATE INDEX "transfers_debts" ON "transfers" USING btree ("recipient_id") WHERE debt_status is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "flags_one_per_subject" ON "flags" USING btree ("subject","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "flags_by_order" ON "flags" USING btree ("order_id","kind");--> statement-breakpoint
CREATE INDEX "flags_open" ON "flags" USING btree ("kind","raised_at") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "operator_actions_subject_position_index" ON "operator_actions" USING btree ("subject","position");--> statement-breakpoint
CREATE INDEX "operator_actions_operator_id_position_index" ON "operator_actions" USING btree ("operator_id","position");--> statement-breakpoint
CREATE INDEX "bank_payout_returns" ON "sandbox"."bank_movements" USING btree ("payment") WHERE kind = 'payout_return';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_accepted" ON "payments" USING btree ("order_id") WHERE accepted;--> statement-breakpoint
CREATE INDEX "transfers_unfinished" ON "transfers" USING btree ("recipient_id") WHERE status in ('pending', 'failed');