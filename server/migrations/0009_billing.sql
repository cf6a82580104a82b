CREATE TYPE "public"."charge_method" AS ENUM('link', 'pix', 'subscription');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('pending', 'paid', 'failed', 'cancelled', 'active_subscription');--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text NOT NULL,
	"method" charge_method NOT NULL,
	"interval" text,
	"first_due_date" date,
	"status" charge_status NOT NULL,
	"link_token" text NOT NULL,
	"paid_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "charges_link_token_unique" UNIQUE("link_token"),
	CONSTRAINT "charges_amount_positive" CHECK ("charges"."amount_cents" > 0),
	CONSTRAINT "charges_subscription_schedule" CHECK (("charges"."method" = 'subscription') = ("charges"."interval" is not null and "charges"."first_due_date" is not null))
);
--> statement-breakpoint
CREATE TABLE "payment_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid,
	"encrypted_credentials" text NOT NULL,
	"webhook_token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_accounts_educator_id_unique" UNIQUE("educator_id"),
	CONSTRAINT "payment_accounts_webhook_token_unique" UNIQUE("webhook_token_hash")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"charge_id" uuid,
	"provider_payment_id" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"refunded_cents" bigint NOT NULL,
	"is_renewal" boolean NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_provider_payment_id_unique" UNIQUE("provider_payment_id")
);
--> statement-breakpoint
CREATE TABLE "provider_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"charge_id" uuid,
	"kind" text NOT NULL,
	"request_ref" text NOT NULL,
	"provider_ref" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"pix_code" text,
	"expires_at" timestamp with time zone,
	"cycle_index" integer,
	"due_date" date,
	"next_check_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "provider_charges_cycle_unique" UNIQUE("charge_id","cycle_index")
);
--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_accounts" ADD CONSTRAINT "payment_accounts_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_charges" ADD CONSTRAINT "provider_charges_account_id_payment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."payment_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_charges" ADD CONSTRAINT "provider_charges_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charges_educator_id_created_at_index" ON "charges" USING btree ("educator_id","created_at");--> statement-breakpoint
CREATE INDEX "charges_client_id_index" ON "charges" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "payments_educator_id_paid_at_index" ON "payments" USING btree ("educator_id","paid_at");--> statement-breakpoint
CREATE INDEX "payments_charge_id_index" ON "payments" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "provider_charges_account_id_provider_ref_index" ON "provider_charges" USING btree ("account_id","provider_ref");--> statement-breakpoint
CREATE INDEX "provider_charges_next_check_at_index" ON "provider_charges" USING btree ("next_check_at");