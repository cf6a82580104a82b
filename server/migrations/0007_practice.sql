CREATE TYPE "public"."calendar_connection_status" AS ENUM('linked', 'relink_required', 'closing');--> statement-breakpoint
CREATE TYPE "public"."lead_stage" AS ENUM('new', 'contacted', 'booked', 'proposal', 'won', 'lost');--> statement-breakpoint
CREATE TYPE "public"."meeting_status" AS ENUM('booked', 'cancelled');--> statement-breakpoint
CREATE TABLE "calendar_authorizations" (
	"educator_id" uuid PRIMARY KEY NOT NULL,
	"state_hash" text NOT NULL,
	"encrypted_code_verifier" text NOT NULL,
	"returns_to_app" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "calendar_authorizations_state_hash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "calendar_connections" (
	"educator_id" uuid PRIMARY KEY NOT NULL,
	"status" "calendar_connection_status" NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"sync_token" text,
	"last_sync_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"client_id" uuid,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"stage" "lead_stage" DEFAULT 'new' NOT NULL,
	"source" text DEFAULT 'manual' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"consented_at" timestamp with time zone,
	"stage_changed_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "leads_educator_email_unique" UNIQUE("educator_id","email"),
	CONSTRAINT "leads_converted_is_won" CHECK ("leads"."client_id" is null or "leads"."stage" = 'won')
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"client_id" uuid,
	"lead_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"status" "meeting_status" DEFAULT 'booked' NOT NULL,
	"language" "language" NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"synced_revision" integer,
	"reminder_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "meetings_one_attendee" CHECK (num_nonnulls("meetings"."client_id", "meetings"."lead_id") = 1),
	CONSTRAINT "meetings_end_after_start" CHECK ("meetings"."end" > "meetings"."start")
);
--> statement-breakpoint
CREATE TABLE "practices" (
	"educator_id" uuid PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"introduction" text DEFAULT '' NOT NULL,
	"slot_minutes" integer DEFAULT 60 NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"ranges" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"blocked_dates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "practices_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
ALTER TABLE "calendar_authorizations" ADD CONSTRAINT "calendar_authorizations_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "leads_client_id_index" ON "leads" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "meetings_educator_id_end_index" ON "meetings" USING btree ("educator_id","end");--> statement-breakpoint
CREATE INDEX "meetings_client_id_index" ON "meetings" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "meetings_lead_id_index" ON "meetings" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "meetings_reminder_at_index" ON "meetings" USING btree ("reminder_at");