CREATE TYPE "public"."plan_status" AS ENUM('generating', 'ready', 'failed');--> statement-breakpoint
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
ALTER TABLE "tasks" ADD COLUMN "plan_id" uuid;--> statement-breakpoint
ALTER TABLE "plan_files" ADD CONSTRAINT "plan_files_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plans_client_id_month_index" ON "plans" USING btree ("client_id","month");--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tasks_plan_id_index" ON "tasks" USING btree ("plan_id");