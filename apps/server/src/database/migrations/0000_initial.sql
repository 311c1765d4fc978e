CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL,
	"email" text,
	"consent_given" boolean DEFAULT false NOT NULL,
	"consent_changed_at" bigint DEFAULT 0 NOT NULL,
	"pro_expires_at" timestamp with time zone,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"record_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deletion_markers" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text,
	"expires_at" timestamp with time zone NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL,
	"window_attempt_count" smallint DEFAULT 0 NOT NULL,
	"window_send_count" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"cursor_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"cursor_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"lat" real NOT NULL,
	"lon" real NOT NULL,
	"time_zone" text NOT NULL,
	"threshold_tenths" smallint NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"drop_date" date NOT NULL,
	"scheduled_at" bigint NOT NULL,
	"forecast_drop_tenths" integer NOT NULL,
	"drop_tenths" integer NOT NULL,
	"start_hour" integer NOT NULL,
	"steepest_hour" integer NOT NULL,
	"end_hour" integer NOT NULL,
	"next_start_hour" integer,
	"is_continuation" boolean NOT NULL,
	"next_attempt_at" timestamp with time zone DEFAULT now(),
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"completed_endpoint_ids" bigint[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription_owners" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	CONSTRAINT "subscription_owners_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "subscription_periods" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"kind" text NOT NULL,
	"sequence" bigint NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"is_sandbox" boolean NOT NULL,
	CONSTRAINT "subscription_periods_store_subscription_id_kind_pk" PRIMARY KEY("store","subscription_id","kind")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"endpoint_id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "device_tokens_endpoint_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "entries_id_account_id_pk" PRIMARY KEY("id","account_id")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" real NOT NULL,
	"lon" real NOT NULL,
	"time_zone" text NOT NULL,
	"alerts_on" boolean NOT NULL,
	"follows_device" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "locations_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"unit" text NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"uses_24_hour_clock" boolean NOT NULL,
	"sensitivity" text NOT NULL,
	"is_tide_filter_on" boolean NOT NULL,
	"pro_alert_rule" jsonb,
	"heads_up_on" boolean NOT NULL,
	"heads_up_hours" smallint NOT NULL,
	"evening_time" text NOT NULL,
	"morning_time" text NOT NULL,
	CONSTRAINT "settings_account_id_pk" PRIMARY KEY("account_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_id_account_id_pk" PRIMARY KEY("id","account_id")
);
--> statement-breakpoint
CREATE TABLE "weather_forecast" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"model" text NOT NULL,
	"run_hour" integer NOT NULL,
	"terrain_id" text NOT NULL,
	"elevation_meters" "bytea",
	"data_version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_hours" (
	"epoch_hour" integer PRIMARY KEY NOT NULL,
	"terrain_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_runs" (
	"run_hour" integer PRIMARY KEY NOT NULL,
	"terrain_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_tiles" (
	"epoch_day" integer NOT NULL,
	"tile_index" smallint NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "weather_tiles_epoch_day_tile_index_pk" PRIMARY KEY("epoch_day","tile_index")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_owners" ADD CONSTRAINT "subscription_owners_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_idle_index" ON "accounts" USING btree ("last_used_at") WHERE "accounts"."email" is null;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_events_location_index" ON "alert_events" USING btree ("account_id","drop_date","location_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_events_cell_index" ON "alert_events" USING btree ("drop_date","lat","lon","account_id","kind");--> statement-breakpoint
CREATE INDEX "alert_events_pending_index" ON "alert_events" USING btree ("next_attempt_at") WHERE "alert_events"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "subscription_owners_account_id_index" ON "subscription_owners" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_store_expires_at_index" ON "subscription_periods" USING btree ("store","expires_at");--> statement-breakpoint
CREATE INDEX "device_tokens_account_index" ON "device_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "entries_version_index" ON "entries" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "locations_time_zone_index" ON "locations" USING btree ("time_zone");--> statement-breakpoint
CREATE INDEX "settings_evening_index" ON "settings" USING btree ("time_zone","evening_time");--> statement-breakpoint
CREATE INDEX "settings_morning_index" ON "settings" USING btree ("time_zone","morning_time");--> statement-breakpoint
CREATE INDEX "settings_heads_up_index" ON "settings" USING btree ("account_id") WHERE "settings"."heads_up_on";--> statement-breakpoint
CREATE INDEX "tombstones_version_index" ON "tombstones" USING btree ("account_id","version");