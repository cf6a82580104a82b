CREATE TYPE "public"."account_type" AS ENUM('checking', 'savings', 'credit_card', 'investment');--> statement-breakpoint
CREATE TYPE "public"."category_kind" AS ENUM('expense', 'income', 'transfer');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('uploaded', 'parsing', 'review', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transaction_source" AS ENUM('open_finance', 'import', 'manual');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('pt-BR', 'en');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('educator', 'client');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "account_type" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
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
CREATE TABLE "import_files" (
	"import_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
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
CREATE TABLE "transaction_imports" (
	"transaction_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	CONSTRAINT "transaction_imports_transaction_id_import_id_pk" PRIMARY KEY("transaction_id","import_id")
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
ALTER TABLE "categories" ADD CONSTRAINT "categories_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_rules" ADD CONSTRAINT "merchant_rules_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_rules" ADD CONSTRAINT "merchant_rules_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_educator_id_users_id_fk" FOREIGN KEY ("educator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transaction_imports" ADD CONSTRAINT "transaction_imports_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transaction_imports" ADD CONSTRAINT "transaction_imports_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_sums" ADD CONSTRAINT "monthly_sums_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_client_id_index" ON "accounts" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "imports_client_id_created_at_index" ON "imports" USING btree ("client_id","created_at");--> statement-breakpoint
CREATE INDEX "imports_account_id_index" ON "imports" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "transaction_imports_import_id_index" ON "transaction_imports" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "monthly_sums_review_index" ON "monthly_sums" USING btree ("client_id","review_count") WHERE "monthly_sums"."review_count" > 0;--> statement-breakpoint
CREATE INDEX "transactions_client_id_date_sequence_index" ON "transactions" USING btree ("client_id","date","sequence");--> statement-breakpoint
CREATE INDEX "transactions_account_id_statement_date_index" ON "transactions" USING btree ("account_id","statement_date");--> statement-breakpoint
CREATE INDEX "transactions_installments_index" ON "transactions" USING btree ("client_id","date") WHERE "transactions"."installment_count" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");