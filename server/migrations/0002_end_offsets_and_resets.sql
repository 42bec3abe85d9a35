ALTER TYPE "public"."reading_kind" ADD VALUE 'reset';--> statement-breakpoint
ALTER TABLE "charge_sessions" ADD COLUMN "end_utc_offset_min" smallint;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD COLUMN "shown_m" bigint;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "end_utc_offset_min" smallint;--> statement-breakpoint
CREATE INDEX "odometer_readings_resets" ON "odometer_readings" USING btree ("user_id") WHERE "odometer_readings"."shown_m" is not null;--> statement-breakpoint
CREATE INDEX "trips_voided" ON "trips" USING btree ("vehicle_id","end_at") WHERE "trips"."voided";