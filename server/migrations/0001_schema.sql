CREATE TYPE "public"."currency" AS ENUM('EUR', 'GBP', 'USD', 'SEK', 'DKK', 'NOK');--> statement-breakpoint
CREATE TYPE "public"."price_source" AS ENUM('manual', 'supplier');--> statement-breakpoint
CREATE TYPE "public"."subscription_plan" AS ENUM('weekly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."verifier_kind" AS ENUM('local', 'store');--> statement-breakpoint
CREATE TYPE "public"."tesla_region" AS ENUM('eu', 'na');--> statement-breakpoint
CREATE TYPE "public"."purpose" AS ENUM('unclassified', 'business', 'commute', 'personal');--> statement-breakpoint
CREATE TYPE "public"."purpose_source" AS ENUM('user', 'rule', 'none');--> statement-breakpoint
CREATE TYPE "public"."reading_kind" AS ENUM('first', 'trip_end', 'daily');--> statement-breakpoint
CREATE TYPE "public"."pause_reason" AS ENUM('billing', 'registration', 'credentials');--> statement-breakpoint
CREATE TYPE "public"."service_key_name" AS ENUM('lookup', 'sign_in', 'session');--> statement-breakpoint
CREATE TYPE "public"."link_state" AS ENUM('linked', 'token_expired', 'revoked', 'unlinked');--> statement-breakpoint
CREATE TYPE "public"."poll_state" AS ENUM('driving', 'charging', 'parked', 'asleep', 'error');--> statement-breakpoint
CREATE TYPE "public"."vehicle_notice" AS ENUM('waiting_for_wake', 'location_missing', 'in_service', 'remote_access_off', 'not_on_account', 'tesla_app_sign_in_needed', 'tesla_account_blocked', 'rate_limited', 'service_paused', 'subscription_lapsed');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" "bytea",
	"google_hash" "bytea",
	"master_key_id" varchar(12) NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"created_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "users_email_hash" UNIQUE("email_hash"),
	CONSTRAINT "users_google_hash" UNIQUE("google_hash")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" text PRIMARY KEY NOT NULL,
	"street" text NOT NULL,
	"number" text NOT NULL,
	"number_stem" integer NOT NULL,
	"postcode" text NOT NULL,
	"town" text NOT NULL,
	"state" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"mercator" "point" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_spellings" (
	"hash" integer NOT NULL,
	"street" text NOT NULL,
	CONSTRAINT "street_spellings_hash_street_pk" PRIMARY KEY("hash","street")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"challenge_hash" "bytea" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"email_hash" "bytea" NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charge_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"log_date" date NOT NULL,
	"start_at" bigint NOT NULL,
	"end_at" bigint NOT NULL,
	"times_estimated" boolean NOT NULL,
	"utc_offset_min" smallint NOT NULL,
	"energy_kwh" numeric NOT NULL,
	"counter_baseline_wh" numeric NOT NULL,
	"counter_highest_wh" numeric NOT NULL,
	"fast_charger" boolean NOT NULL,
	"at_home" boolean NOT NULL,
	"updated_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"valid_from" date NOT NULL,
	"price_per_kwh" numeric NOT NULL,
	"off_peak_price" numeric,
	"off_peak_from" time,
	"off_peak_to" time,
	"currency" "currency" NOT NULL,
	"source" "price_source" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"verified_by" "verifier_kind",
	"verified_at" bigint,
	"plan" "subscription_plan",
	"expires_at" bigint,
	"trial_ends_at" bigint,
	"grace_ends_at" bigint,
	"trial_used" boolean DEFAULT false NOT NULL,
	"logging_ends_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_attempts" (
	"state_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_hash" "bytea" NOT NULL,
	"region" "tesla_region" NOT NULL,
	"location_granted" boolean NOT NULL,
	"consented_at" bigint NOT NULL,
	"access_expires_at" bigint NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refresh_lease_until" bigint DEFAULT 0 NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "month_versions" (
	"user_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "month_versions_user_id_first_day_pk" PRIMARY KEY("user_id","first_day")
);
--> statement-breakpoint
CREATE TABLE "odometer_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" "reading_kind" NOT NULL,
	"at" bigint NOT NULL,
	"log_date" date NOT NULL,
	"odometer_m" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"log_date" date NOT NULL,
	"start_at" bigint NOT NULL,
	"end_at" bigint NOT NULL,
	"start_estimated" boolean NOT NULL,
	"end_estimated" boolean NOT NULL,
	"utc_offset_min" smallint NOT NULL,
	"start_odo_m" bigint NOT NULL,
	"end_odo_m" bigint NOT NULL,
	"purpose" "purpose" NOT NULL,
	"purpose_source" "purpose_source" NOT NULL,
	"reconstructed" boolean NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"updated_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleet_pauses" (
	"reason" "pause_reason" PRIMARY KEY NOT NULL,
	"since" bigint NOT NULL,
	"until" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_keys" (
	"id" "service_key_name" PRIMARY KEY NOT NULL,
	"master_key_id" varchar(12) NOT NULL,
	"wrapped_key" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"since" date NOT NULL,
	"refreshed_at" bigint NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"link_id" uuid,
	"vin_hash" "bytea" NOT NULL,
	"simulated" boolean NOT NULL,
	"created_at" bigint NOT NULL,
	"link_state" "link_state" NOT NULL,
	"poll_state" "poll_state" DEFAULT 'asleep' NOT NULL,
	"notice" "vehicle_notice",
	"last_poll_at" bigint,
	"next_poll_at" bigint NOT NULL,
	"location_retry_at" bigint DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"lease_until" bigint DEFAULT 0 NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_sessions" ADD CONSTRAINT "charge_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_sessions" ADD CONSTRAINT "charge_sessions_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_periods" ADD CONSTRAINT "price_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_attempts" ADD CONSTRAINT "link_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_versions" ADD CONSTRAINT "month_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD CONSTRAINT "odometer_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD CONSTRAINT "odometer_readings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_by_street" ON "addresses" USING btree ("street","number_stem");--> statement-breakpoint
CREATE INDEX "addresses_by_position" ON "addresses" USING gist ("mercator");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_challenge_hash_index" ON "sign_in_codes" USING btree ("challenge_hash");--> statement-breakpoint
CREATE INDEX "charge_sessions_user" ON "charge_sessions" USING btree ("user_id","log_date");--> statement-breakpoint
CREATE INDEX "charge_sessions_vehicle" ON "charge_sessions" USING btree ("vehicle_id");--> statement-breakpoint
CREATE UNIQUE INDEX "price_periods_user" ON "price_periods" USING btree ("user_id","valid_from");--> statement-breakpoint
CREATE UNIQUE INDEX "entitlements_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "link_attempts_user_id_index" ON "link_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "links_user_account" ON "links" USING btree ("user_id","account_hash");--> statement-breakpoint
CREATE INDEX "odometer_readings_user" ON "odometer_readings" USING btree ("user_id","log_date");--> statement-breakpoint
CREATE INDEX "odometer_readings_vehicle" ON "odometer_readings" USING btree ("vehicle_id","log_date","odometer_m");--> statement-breakpoint
CREATE INDEX "trips_user" ON "trips" USING btree ("user_id","log_date","start_at","start_odo_m","id");--> statement-breakpoint
CREATE INDEX "trips_vehicle" ON "trips" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "places_user" ON "places" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_user" ON "profiles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rules_user" ON "rules" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tariffs_user" ON "tariffs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_user_vin" ON "vehicles" USING btree ("user_id","vin_hash");--> statement-breakpoint
CREATE INDEX "vehicles_link_id_index" ON "vehicles" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "vehicles_due" ON "vehicles" USING btree ("next_poll_at") WHERE "vehicles"."link_id" is not null;