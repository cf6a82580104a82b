CREATE TYPE "public"."connection_status" AS ENUM('active', 'updating', 'error', 'revoked');--> statement-breakpoint
CREATE TABLE "bank_connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"institution" text NOT NULL,
	"status" "connection_status" NOT NULL,
	"error" text,
	"consent_expires_at" timestamp with time zone,
	"last_sync_at" timestamp with time zone,
	"next_manual_sync_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connect_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"connection_id" uuid,
	"provider_session_id" text NOT NULL,
	"app_url" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "synced_rows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"transaction_id" uuid,
	"manual_entry_id" uuid,
	"is_pending" boolean NOT NULL,
	"statement_date" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text NOT NULL,
	"merchant_key" text NOT NULL,
	"installment_number" integer,
	CONSTRAINT "synced_rows_transaction_id_unique" UNIQUE("transaction_id"),
	CONSTRAINT "synced_rows_manual_entry_id_unique" UNIQUE("manual_entry_id"),
	CONSTRAINT "synced_rows_external_id_unique" UNIQUE("account_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "external_id" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "synced_balance_cents" bigint;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "synced_date" date;--> statement-breakpoint
ALTER TABLE "import_rows" ADD COLUMN "parsed_amount_cents" bigint;--> statement-breakpoint
ALTER TABLE "import_rows" ADD COLUMN "parsed_merchant_key" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "parsed_amount_cents" bigint;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "parsed_merchant_key" text;--> statement-breakpoint
ALTER TABLE "bank_connections" ADD CONSTRAINT "bank_connections_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_sessions" ADD CONSTRAINT "connect_sessions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_sessions" ADD CONSTRAINT "connect_sessions_connection_id_bank_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."bank_connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_connections_client_id_index" ON "bank_connections" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "connect_sessions_client_id_index" ON "connect_sessions" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "synced_rows_account_id_statement_date_index" ON "synced_rows" USING btree ("account_id","statement_date");--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_connection_id_bank_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."bank_connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_external_id_unique" UNIQUE("connection_id","external_id");