CREATE TYPE "public"."subscription_plan" AS ENUM('weekly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."verifier_kind" AS ENUM('local', 'store');--> statement-breakpoint
CREATE TYPE "public"."tesla_region" AS ENUM('eu', 'na');--> statement-breakpoint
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
CREATE TABLE "fleet_pauses" (
	"reason" "pause_reason" PRIMARY KEY NOT NULL,
	"since" bigint NOT NULL,
	"until" bigint NOT NULL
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
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_attempts" ADD CONSTRAINT "link_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_by_street" ON "addresses" USING btree ("street","number_stem");--> statement-breakpoint
CREATE INDEX "addresses_by_position" ON "addresses" USING gist ("mercator");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_challenge_hash_index" ON "sign_in_codes" USING btree ("challenge_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "entitlements_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "link_attempts_user_id_index" ON "link_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "links_user_account" ON "links" USING btree ("user_id","account_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "tariffs_user" ON "tariffs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_user_vin" ON "vehicles" USING btree ("user_id","vin_hash");--> statement-breakpoint
CREATE INDEX "vehicles_link_id_index" ON "vehicles" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "vehicles_due" ON "vehicles" USING btree ("next_poll_at") WHERE "vehicles"."link_id" is not null;