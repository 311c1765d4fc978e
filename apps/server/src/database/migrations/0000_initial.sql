CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"consent_given" boolean DEFAULT false NOT NULL,
	"pro_expires_at" timestamp with time zone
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
ALTER TABLE "locations" ADD CONSTRAINT "locations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;