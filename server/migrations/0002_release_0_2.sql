DROP INDEX "listings_on_offer_by_sector";--> statement-breakpoint
DROP INDEX "orders_hold_slot";--> statement-breakpoint
DROP INDEX "orders_to_send";--> statement-breakpoint
DROP INDEX "orders_holds";--> statement-breakpoint
DROP INDEX "orders_delivered";--> statement-breakpoint
DROP INDEX "orders_open";--> statement-breakpoint
DROP INDEX "payments_one_accepted";--> statement-breakpoint
DROP INDEX "transfer_attempts_one_live";--> statement-breakpoint
DROP INDEX "transfers_one_payout";--> statement-breakpoint
DROP INDEX "transfers_one_per_payment";--> statement-breakpoint
DROP INDEX "transfers_unfinished";--> statement-breakpoint
ALTER TABLE "operator_actions" ADD COLUMN "operator_id" uuid;--> statement-breakpoint
CREATE INDEX "listings_on_offer_by_sector" ON "listings" USING btree ("event_id","date_id","sector_id","unit_price_cents","id") WHERE on_offer;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_hold_slot" ON "orders" USING btree ("buyer_id","hold_slot") WHERE status = 'reserved';--> statement-breakpoint
CREATE INDEX "orders_to_send" ON "orders" USING btree ("seller_id") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "orders_holds" ON "orders" USING btree ("reserved_until") WHERE status = 'reserved';--> statement-breakpoint
CREATE INDEX "orders_delivered" ON "orders" USING btree ("delivered_at") WHERE status = 'delivered';--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("event_id","status","date_id") WHERE status in ('reserved', 'paid', 'delivered', 'disputed');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_accepted" ON "payments" USING btree ("order_id") WHERE accepted;--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_one_live" ON "transfer_attempts" USING btree ("transfer_id") WHERE state <> 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payout" ON "transfers" USING btree ("order_id") WHERE kind = 'payout';--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_per_payment" ON "transfers" USING btree ("payment_id") WHERE status <> 'void';--> statement-breakpoint
CREATE INDEX "transfers_unfinished" ON "transfers" USING btree ("recipient_id") WHERE status in ('pending', 'failed');