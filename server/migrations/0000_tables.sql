CREATE TYPE "public"."account_type" AS ENUM('checking', 'savings', 'credit_card', 'investment');--> statement-breakpoint
CREATE TYPE "public"."connection_status" AS ENUM('active', 'updating', 'error', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."charge_method" AS ENUM('link', 'pix', 'subscription');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('pending', 'paid', 'failed', 'cancelled', 'active_subscription');--> statement-breakpoint
CREATE TYPE "public"."calendar_connection_status" AS ENUM('linked', 'relink_required', 'closing');--> statement-breakpoint
CREATE TYPE "public"."category_kind" AS ENUM('expense', 'income', 'transfer');--> statement-breakpoint
CREATE TYPE "public"."password_link_purpose" AS ENUM('sign_up', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('uploaded', 'parsing', 'review', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."lead_stage" AS ENUM('new', 'contacted', 'booked', 'proposal', 'won', 'lost');--> statement-breakpoint
CREATE TYPE "public"."meeting_status" AS ENUM('booked', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('generating', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transaction_source" AS ENUM('open_finance', 'import', 'manual');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('pt-BR', 'en');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('educator', 'client');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "account_type" NOT NULL,
	"connection_id" uuid,
	"external_id" text,
	"synced_balance_cents" bigint,
	"synced_date" date,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_external_id_unique" UNIQUE("connection_id","external_id")
);
--> statement-breakpoint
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
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"key" text,
	"name" text,
	"kind" "category_kind" NOT NULL,
	"icon" text,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "categories_educator_key_unique" UNIQUE("educator_id","key"),
	CONSTRAINT "categories_key_or_name" CHECK ("categories"."key" is not null or "categories"."name" is not null)
);
--> statement-breakpoint
CREATE TABLE "merchant_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"merchant_key" text NOT NULL,
	"merchant_name" text NOT NULL,
	"is_inflow" boolean NOT NULL,
	"category_id" uuid NOT NULL,
	CONSTRAINT "merchant_rules_merchant_unique" UNIQUE("client_id","merchant_key","is_inflow")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"educator_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"consented_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clients_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "clients_educator_email_unique" UNIQUE("educator_id","email")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "password_link_purpose" NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"language" "language" NOT NULL,
	"user_id" uuid,
	"token_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "password_links_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "password_links_email_unique" UNIQUE("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "import_files" (
	"import_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_links" (
	"import_id" uuid PRIMARY KEY NOT NULL,
	"transaction_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"statement_date" date NOT NULL,
	"date" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text NOT NULL,
	"installment_number" integer,
	"installment_count" integer,
	"source_category" text,
	"mcc" integer,
	"match_key" text NOT NULL,
	"parsed_amount_cents" bigint,
	"parsed_merchant_key" text,
	"merchant_name" text NOT NULL,
	"merchant_key" text NOT NULL,
	"operation" text NOT NULL,
	"counterparty_name" text,
	"suggested_category_id" uuid NOT NULL,
	"suggested_confidence" double precision NOT NULL,
	"is_categorization_pending" boolean NOT NULL,
	"category_id" uuid NOT NULL,
	"category_confidence" double precision NOT NULL,
	"user_edited" boolean NOT NULL,
	"import_id" uuid NOT NULL,
	"row_index" integer NOT NULL,
	"warnings" text[] NOT NULL,
	"duplicate_status" text NOT NULL,
	"selection_override" boolean,
	CONSTRAINT "import_rows_index_unique" UNIQUE("import_id","row_index")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"account_id" uuid,
	"new_account_name" text,
	"new_account_type" "account_type",
	"is_account_chosen" boolean NOT NULL,
	"file_name" text NOT NULL,
	"status" "import_status" NOT NULL,
	"error" text,
	"encrypted_password" text,
	"column_mapping" jsonb,
	"table_preview" jsonb,
	"statement" jsonb,
	"is_sign_inverted" boolean DEFAULT false NOT NULL,
	"rows_found" integer DEFAULT 0 NOT NULL,
	"parsed_sum_cents" bigint DEFAULT 0 NOT NULL,
	"saved_row_count" integer,
	"month" text,
	"created_at" timestamp with time zone NOT NULL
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
CREATE TABLE "limit_alerts" (
	"limit_id" uuid NOT NULL,
	"month" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "limit_alerts_limit_id_month_pk" PRIMARY KEY("limit_id","month")
);
--> statement-breakpoint
CREATE TABLE "limit_changes" (
	"limit_id" uuid NOT NULL,
	"month" text NOT NULL,
	"monthly_cents" bigint NOT NULL,
	CONSTRAINT "limit_changes_limit_id_month_pk" PRIMARY KEY("limit_id","month"),
	CONSTRAINT "limit_changes_amount_positive" CHECK ("limit_changes"."monthly_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "limits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"initial_cents" bigint NOT NULL,
	"created_month" text NOT NULL,
	CONSTRAINT "limits_client_category_unique" UNIQUE("client_id","category_id"),
	CONSTRAINT "limits_amount_positive" CHECK ("limits"."initial_cents" > 0)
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
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"subject_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_tokens_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "plan_files" (
	"plan_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"month" text NOT NULL,
	"language" "language" NOT NULL,
	"status" "plan_status" NOT NULL,
	"content" jsonb,
	"released_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "plans_ready_has_content" CHECK (("plans"."status" = 'ready') = ("plans"."content" is not null)),
	CONSTRAINT "plans_released_is_ready" CHECK ("plans"."released_at" is null or "plans"."status" = 'ready')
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
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"plan_id" uuid,
	"title" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"due_date" date,
	"completed_at" timestamp with time zone,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tasks_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "asset_entries" (
	"record_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "asset_entries_record_id_month_pk" PRIMARY KEY("record_id","month"),
	CONSTRAINT "asset_entries_amount_not_negative" CHECK ("asset_entries"."amount_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_emergency_reserve" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "debt_entries" (
	"record_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "debt_entries_record_id_month_pk" PRIMARY KEY("record_id","month"),
	CONSTRAINT "debt_entries_amount_not_negative" CHECK ("debt_entries"."amount_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "debts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"creditor" text NOT NULL,
	"rate" double precision,
	"monthly_payment_cents" bigint
);
--> statement-breakpoint
CREATE TABLE "goal_entries" (
	"record_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "goal_entries_record_id_month_pk" PRIMARY KEY("record_id","month"),
	CONSTRAINT "goal_entries_amount_not_negative" CHECK ("goal_entries"."amount_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"target_cents" bigint NOT NULL,
	"due_month" text NOT NULL,
	CONSTRAINT "goals_target_positive" CHECK ("goals"."target_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "monthly_sums" (
	"client_id" uuid NOT NULL,
	"month" text NOT NULL,
	"category_id" uuid NOT NULL,
	"inflow_cents" bigint NOT NULL,
	"outflow_cents" bigint NOT NULL,
	"transaction_count" integer NOT NULL,
	"review_count" integer NOT NULL,
	CONSTRAINT "monthly_sums_client_id_month_category_id_pk" PRIMARY KEY("client_id","month","category_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"statement_date" date NOT NULL,
	"date" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text NOT NULL,
	"installment_number" integer,
	"installment_count" integer,
	"source_category" text,
	"mcc" integer,
	"match_key" text NOT NULL,
	"parsed_amount_cents" bigint,
	"parsed_merchant_key" text,
	"merchant_name" text NOT NULL,
	"merchant_key" text NOT NULL,
	"operation" text NOT NULL,
	"counterparty_name" text,
	"suggested_category_id" uuid NOT NULL,
	"suggested_confidence" double precision NOT NULL,
	"is_categorization_pending" boolean NOT NULL,
	"category_id" uuid NOT NULL,
	"category_confidence" double precision NOT NULL,
	"user_edited" boolean NOT NULL,
	"client_id" uuid NOT NULL,
	"account_id" uuid,
	"source" "transaction_source" NOT NULL,
	"model_result" text,
	"search_text" text NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "transactions_confidence_range" CHECK ("transactions"."category_confidence" between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"language" "language" DEFAULT 'pt-BR' NOT NULL,
	"time_zone" text DEFAULT 'America/Sao_Paulo' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_connection_id_bank_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."bank_connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_connections" ADD CONSTRAINT "bank_connections_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_sessions" ADD CONSTRAINT "connect_sessions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_sessions" ADD CONSTRAINT "connect_sessions_connection_id_bank_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."bank_connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_accounts" ADD CONSTRAINT "payment_accounts_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_charges" ADD CONSTRAINT "provider_charges_account_id_payment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."payment_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_charges" ADD CONSTRAINT "provider_charges_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_authorizations" ADD CONSTRAINT "calendar_authorizations_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_rules" ADD CONSTRAINT "merchant_rules_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_rules" ADD CONSTRAINT "merchant_rules_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_links" ADD CONSTRAINT "import_links_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limit_alerts" ADD CONSTRAINT "limit_alerts_limit_id_limits_id_fk" FOREIGN KEY ("limit_id") REFERENCES "public"."limits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limit_changes" ADD CONSTRAINT "limit_changes_limit_id_limits_id_fk" FOREIGN KEY ("limit_id") REFERENCES "public"."limits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limits" ADD CONSTRAINT "limits_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limits" ADD CONSTRAINT "limits_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_files" ADD CONSTRAINT "plan_files_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_entries" ADD CONSTRAINT "asset_entries_record_id_assets_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_entries" ADD CONSTRAINT "debt_entries_record_id_debts_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."debts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_record_id_goals_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_sums" ADD CONSTRAINT "monthly_sums_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_client_id_index" ON "accounts" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "bank_connections_client_id_index" ON "bank_connections" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "connect_sessions_client_id_index" ON "connect_sessions" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "charges_educator_id_created_at_index" ON "charges" USING btree ("educator_id","created_at");--> statement-breakpoint
CREATE INDEX "charges_client_id_index" ON "charges" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "payments_educator_id_paid_at_index" ON "payments" USING btree ("educator_id","paid_at");--> statement-breakpoint
CREATE INDEX "payments_charge_id_index" ON "payments" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "provider_charges_account_id_provider_ref_index" ON "provider_charges" USING btree ("account_id","provider_ref");--> statement-breakpoint
CREATE INDEX "provider_charges_next_check_at_index" ON "provider_charges" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "imports_client_id_created_at_index" ON "imports" USING btree ("client_id","created_at");--> statement-breakpoint
CREATE INDEX "imports_account_id_index" ON "imports" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "leads_client_id_index" ON "leads" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "limit_alerts_created_at_index" ON "limit_alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "meetings_educator_id_end_index" ON "meetings" USING btree ("educator_id","end");--> statement-breakpoint
CREATE INDEX "meetings_client_id_index" ON "meetings" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "meetings_lead_id_index" ON "meetings" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "meetings_reminder_at_index" ON "meetings" USING btree ("reminder_at");--> statement-breakpoint
CREATE INDEX "notes_client_id_created_at_index" ON "notes" USING btree ("client_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_sequence_index" ON "notifications" USING btree ("user_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "notifications_client_id_index" ON "notifications" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "notifications_subject_id_index" ON "notifications" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "plans_client_id_month_index" ON "plans" USING btree ("client_id","month");--> statement-breakpoint
CREATE INDEX "synced_rows_account_id_statement_date_index" ON "synced_rows" USING btree ("account_id","statement_date");--> statement-breakpoint
CREATE INDEX "tasks_client_id_index" ON "tasks" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "tasks_plan_id_index" ON "tasks" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "assets_client_id_index" ON "assets" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "debts_client_id_index" ON "debts" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "goals_client_id_index" ON "goals" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "monthly_sums_review_index" ON "monthly_sums" USING btree ("client_id","review_count") WHERE "monthly_sums"."review_count" > 0;--> statement-breakpoint
CREATE INDEX "transactions_client_id_date_sequence_index" ON "transactions" USING btree ("client_id","date","sequence");--> statement-breakpoint
CREATE INDEX "transactions_account_id_statement_date_index" ON "transactions" USING btree ("account_id","statement_date");--> statement-breakpoint
CREATE INDEX "transactions_installments_index" ON "transactions" USING btree ("client_id","date") WHERE "transactions"."installment_count" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");