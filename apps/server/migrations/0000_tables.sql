CREATE SEQUENCE "public"."revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "changes" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "changes_owner_id_kind_id_pk" PRIMARY KEY("owner_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"time_zone" text DEFAULT 'Europe/Paris' NOT NULL,
	"premium_until" timestamp with time zone,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"backup_revision" bigint DEFAULT 0 NOT NULL,
	"is_numbering_confirmed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "drivers_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"owner_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_owner_id_key_pk" PRIMARY KEY("owner_id","key")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"owner_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_owner_id_pk" PRIMARY KEY("owner_id"),
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" jsonb,
	"siret" text,
	"legal_form" text,
	"vat_number" text,
	"contact_name" text,
	"billing_email" text,
	"payment_terms_days" integer NOT NULL,
	"reminds_automatically" boolean NOT NULL,
	"language" text NOT NULL,
	"siret_verified" boolean NOT NULL,
	"siret_checked_at" timestamp with time zone,
	"vat_valid" boolean,
	"deleted_at" timestamp with time zone,
	"erasable_at" timestamp with time zone,
	CONSTRAINT "clients_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "pending_verifications" (
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pending_verifications_owner_id_client_id_pk" PRIMARY KEY("owner_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "credit_notes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"year" integer NOT NULL,
	"sequence" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"issued_on" date NOT NULL,
	"retain_until" date NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text NOT NULL,
	"vat_on_debits" boolean NOT NULL,
	"lines" jsonb NOT NULL,
	"vat_breakdown" jsonb NOT NULL,
	"net" bigint NOT NULL,
	"vat" bigint NOT NULL,
	"gross" bigint NOT NULL,
	"invoice_id" uuid NOT NULL,
	"invoice_number" text NOT NULL,
	"reason" text NOT NULL,
	"credited_deposits" jsonb NOT NULL,
	CONSTRAINT "credit_notes_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "credit_notes_ownerId_number_unique" UNIQUE("owner_id","number"),
	CONSTRAINT "credit_notes_ownerId_year_sequence_unique" UNIQUE("owner_id","year","sequence"),
	CONSTRAINT "credit_notes_totals" CHECK (net + vat = gross)
);
--> statement-breakpoint
CREATE TABLE "outside_takings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source" text NOT NULL,
	"collected_on" date NOT NULL,
	"gross" bigint NOT NULL,
	"vat_rate" integer NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"already_declared" boolean NOT NULL,
	CONSTRAINT "outside_takings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tax_settings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"declares_by" text NOT NULL,
	"started_on" date,
	"has_acre" boolean NOT NULL,
	"pays_flat_income_tax" boolean NOT NULL,
	"pays_chamber_levy" boolean NOT NULL,
	"own_rate" integer,
	CONSTRAINT "tax_settings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "document_duplicates" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"pdf_hash" text NOT NULL,
	"xml_hash" text NOT NULL,
	"rendered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "document_duplicates_owner_id_id_pdf_hash_pk" PRIMARY KEY("owner_id","id","pdf_hash")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"retain_until" date NOT NULL,
	"snapshot" json NOT NULL,
	"logo_hash" text,
	"pdf_hash" text,
	"xml_hash" text,
	CONSTRAINT "documents_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "flat_fares" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid,
	"pickup" text NOT NULL,
	"pickup_coordinates" jsonb,
	"dropoff" text NOT NULL,
	"dropoff_coordinates" jsonb,
	"fare" bigint NOT NULL,
	"price_basis" text NOT NULL,
	CONSTRAINT "flat_fares_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"side" text NOT NULL,
	"subcontracted" boolean NOT NULL,
	"status" text NOT NULL,
	"partner_id" uuid NOT NULL,
	"partner_name" text NOT NULL,
	"order_id" uuid,
	"ride" jsonb NOT NULL,
	"price" bigint NOT NULL,
	"message" text,
	"sent_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"needs_attention" boolean NOT NULL,
	CONSTRAINT "handovers_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoiced_orders" (
	"owner_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"holds_order" boolean NOT NULL,
	CONSTRAINT "invoiced_orders_owner_id_order_id_invoice_id_pk" PRIMARY KEY("owner_id","order_id","invoice_id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"year" integer NOT NULL,
	"sequence" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"issued_on" date NOT NULL,
	"retain_until" date NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text NOT NULL,
	"vat_on_debits" boolean NOT NULL,
	"lines" jsonb NOT NULL,
	"vat_breakdown" jsonb NOT NULL,
	"net" bigint NOT NULL,
	"vat" bigint NOT NULL,
	"gross" bigint NOT NULL,
	"kind" text NOT NULL,
	"order_ids" uuid[] NOT NULL,
	"due_on" date NOT NULL,
	"credited" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"balance" bigint NOT NULL,
	"status" text NOT NULL,
	"overdue" boolean NOT NULL,
	CONSTRAINT "invoices_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "invoices_ownerId_number_unique" UNIQUE("owner_id","number"),
	CONSTRAINT "invoices_ownerId_year_sequence_unique" UNIQUE("owner_id","year","sequence"),
	CONSTRAINT "invoices_totals" CHECK (net + vat = gross),
	CONSTRAINT "invoices_balance" CHECK (balance = gross - credited - paid),
	CONSTRAINT "invoices_limits" CHECK (credited between 0 and gross and paid <= gross)
);
--> statement-breakpoint
CREATE TABLE "overdue_notices" (
	"owner_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	CONSTRAINT "overdue_notices_owner_id_invoice_id_pk" PRIMARY KEY("owner_id","invoice_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"owner_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"retain_until" date NOT NULL,
	CONSTRAINT "ledger_entries_owner_id_position_pk" PRIMARY KEY("owner_id","position"),
	CONSTRAINT "ledger_entries_ownerId_kind_recordId_unique" UNIQUE("owner_id","kind","record_id")
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"last_position" integer NOT NULL,
	"last_hash" text NOT NULL,
	"purged_position" integer DEFAULT 0 NOT NULL,
	"purged_hash" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "archived_logos" (
	"owner_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "archived_logos_owner_id_hash_pk" PRIMARY KEY("owner_id","hash")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"owner_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "logos_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"owner_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_owner_id_token_pk" PRIMARY KEY("owner_id","token"),
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"owner_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"notification" jsonb NOT NULL,
	"queued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"owner_id" uuid NOT NULL,
	"series" text NOT NULL,
	"year" integer NOT NULL,
	"last_sequence" integer NOT NULL,
	CONSTRAINT "counters_owner_id_series_year_pk" PRIMARY KEY("owner_id","series","year")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text,
	"status" text NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"pickup" text NOT NULL,
	"pickup_coordinates" jsonb,
	"stops" jsonb NOT NULL,
	"dropoff" text,
	"dropoff_coordinates" jsonb,
	"scheduled_at" timestamp with time zone NOT NULL,
	"previous_times" jsonb NOT NULL,
	"booked_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"duration_minutes" integer,
	"passengers" integer NOT NULL,
	"distance_meters" integer,
	"fare" bigint NOT NULL,
	"price_basis" text NOT NULL,
	"vat_rate" integer,
	"extras" jsonb NOT NULL,
	"cancellation_fee" bigint,
	"passenger_name" text,
	"passenger_phone" text,
	"client_reference" text,
	"travel_number" text,
	"notes" text,
	"handover" jsonb,
	"invoice_id" uuid,
	CONSTRAINT "orders_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "orders_ownerId_number_unique" UNIQUE("owner_id","number")
);
--> statement-breakpoint
CREATE TABLE "partnerships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"inviter_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"kind" text NOT NULL,
	"reversed_id" uuid,
	"recorded_at" timestamp with time zone NOT NULL,
	"paid_on" date NOT NULL,
	"method" text NOT NULL,
	"amount" bigint NOT NULL,
	"allocations" jsonb NOT NULL,
	CONSTRAINT "payments_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "payments_ownerId_sequence_unique" UNIQUE("owner_id","sequence"),
	CONSTRAINT "payments_ownerId_reversedId_unique" UNIQUE("owner_id","reversed_id")
);
--> statement-breakpoint
CREATE TABLE "lifecycle_watches" (
	"owner_id" uuid NOT NULL,
	"read_up_to" timestamp with time zone NOT NULL,
	"until" timestamp with time zone NOT NULL,
	CONSTRAINT "lifecycle_watches_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "platform_arrivals" (
	"owner_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "platform_arrivals_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"vat_returns" text NOT NULL,
	CONSTRAINT "platform_arrivals_owner_id_position_pk" PRIMARY KEY("owner_id","position")
);
--> statement-breakpoint
CREATE TABLE "platform_connections" (
	"owner_id" uuid NOT NULL,
	"connected_at" timestamp with time zone NOT NULL,
	"vat_returns" text NOT NULL,
	CONSTRAINT "platform_connections_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "reported_entries" (
	"owner_id" uuid NOT NULL,
	"transmission_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reported_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"version" integer NOT NULL,
	"entry" jsonb NOT NULL,
	CONSTRAINT "reported_entries_owner_id_transmission_id_position_pk" PRIMARY KEY("owner_id","transmission_id","position")
);
--> statement-breakpoint
CREATE TABLE "transmissions" (
	"owner_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"invoice_id" uuid,
	"document_number" text,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"gross" bigint NOT NULL,
	"is_correction" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"reason" text,
	"deposited_at" timestamp with time zone,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transmissions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"flow_id" text,
	"due_at" timestamp with time zone,
	CONSTRAINT "transmissions_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "transmissions_ownerId_name_unique" UNIQUE("owner_id","name")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"owner_id" uuid NOT NULL,
	"store" text NOT NULL,
	"reference" text NOT NULL,
	"status" text NOT NULL,
	"access_until" timestamp with time zone,
	"presumed_until" timestamp with time zone,
	"is_test" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"asked_at" timestamp with time zone NOT NULL,
	"ask_again_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_reference_pk" PRIMARY KEY("store","reference")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"time_zone" text NOT NULL,
	"legal_name" text NOT NULL,
	"trade_name" text,
	"legal_form" text NOT NULL,
	"siret" text NOT NULL,
	"share_capital" bigint,
	"rcs_city" text,
	"address" jsonb NOT NULL,
	"phone" text NOT NULL,
	"vtc_registration" text,
	"vat_number" text,
	"vat_rate" integer NOT NULL,
	"vat_regimes" jsonb NOT NULL,
	"vat_on_debits" boolean NOT NULL,
	"price_basis" text NOT NULL,
	"per_km_rate" bigint NOT NULL,
	"min_fare" bigint NOT NULL,
	"hourly_rate" bigint,
	"waiting_rate" bigint,
	"iban" text NOT NULL,
	"carriage_terms" text NOT NULL,
	"insurance" jsonb,
	"mediator" jsonb,
	"vehicle" jsonb,
	CONSTRAINT "profiles_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"valid_until" date NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text NOT NULL,
	"ride" jsonb NOT NULL,
	"bill" jsonb NOT NULL,
	"snapshot" jsonb NOT NULL,
	"logo" "bytea",
	"status" text NOT NULL,
	"order_id" uuid,
	CONSTRAINT "quotes_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "quotes_ownerId_number_unique" UNIQUE("owner_id","number")
);
--> statement-breakpoint
CREATE TABLE "database_lives" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "database_lives_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"fingerprint" text NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "lost_numbers" (
	"owner_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"first" integer NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "lost_numbers_owner_id_year_first_pk" PRIMARY KEY("owner_id","year","first")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"owner_id" uuid NOT NULL,
	"referrer_id" uuid,
	"payment" jsonb,
	"due_at" timestamp with time zone,
	"is_complete" boolean DEFAULT false NOT NULL,
	CONSTRAINT "referrals_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "referrers" (
	"owner_id" uuid NOT NULL,
	"code" text NOT NULL,
	"months_earned" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "referrers_owner_id_pk" PRIMARY KEY("owner_id"),
	CONSTRAINT "referrers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "client_links" (
	"owner_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "client_links_owner_id_document_id_pk" PRIMARY KEY("owner_id","document_id"),
	CONSTRAINT "client_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "mailings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"automatic" boolean NOT NULL,
	"recipient" text NOT NULL,
	"status" text NOT NULL,
	"status_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mailings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminder_checks" (
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reminder_checks_owner_id_client_id_pk" PRIMARY KEY("owner_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"owner_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY NOT NULL,
	"generation" integer NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_verifications" ADD CONSTRAINT "pending_verifications_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_verifications" ADD CONSTRAINT "pending_verifications_client_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_takings" ADD CONSTRAINT "outside_takings_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_settings" ADD CONSTRAINT "tax_settings_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_duplicates" ADD CONSTRAINT "document_duplicates_owner_id_id_documents_owner_id_id_fk" FOREIGN KEY ("owner_id","id") REFERENCES "public"."documents"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flat_fares" ADD CONSTRAINT "flat_fares_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flat_fares" ADD CONSTRAINT "flat_fares_owner_id_client_id_clients_owner_id_id_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_partner_id_drivers_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_owner_id_order_id_orders_owner_id_id_fk" FOREIGN KEY ("owner_id","order_id") REFERENCES "public"."orders"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoiced_orders" ADD CONSTRAINT "invoiced_orders_owner_id_invoice_id_invoices_owner_id_id_fk" FOREIGN KEY ("owner_id","invoice_id") REFERENCES "public"."invoices"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overdue_notices" ADD CONSTRAINT "overdue_notices_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_owner_id_token_device_tokens_owner_id_token_fk" FOREIGN KEY ("owner_id","token") REFERENCES "public"."device_tokens"("owner_id","token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_owner_id_client_id_clients_owner_id_id_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_inviter_id_drivers_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_invitee_id_drivers_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lifecycle_watches" ADD CONSTRAINT "lifecycle_watches_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_arrivals" ADD CONSTRAINT "platform_arrivals_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_connections" ADD CONSTRAINT "platform_connections_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_entries" ADD CONSTRAINT "reported_entries_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_entries" ADD CONSTRAINT "reported_entries_transmission_fk" FOREIGN KEY ("owner_id","transmission_id") REFERENCES "public"."transmissions"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transmissions" ADD CONSTRAINT "transmissions_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_owner_id_client_id_clients_owner_id_id_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_referrers_owner_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."referrers"("owner_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrers" ADD CONSTRAINT "referrers_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_links" ADD CONSTRAINT "client_links_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailings" ADD CONSTRAINT "mailings_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailings" ADD CONSTRAINT "mailings_client_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_checks" ADD CONSTRAINT "reminder_checks_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_checks" ADD CONSTRAINT "reminder_checks_client_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_drivers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "changes_owner_id_revision_index" ON "changes" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "clients_erasable_at_index" ON "clients" USING btree ("erasable_at") WHERE "clients"."erasable_at" is not null;--> statement-breakpoint
CREATE INDEX "pending_verifications_due_at_index" ON "pending_verifications" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "credit_notes_owner_id_issued_on_index" ON "credit_notes" USING btree ("owner_id","issued_on");--> statement-breakpoint
CREATE INDEX "outside_takings_owner_id_collected_on_index" ON "outside_takings" USING btree ("owner_id","collected_on");--> statement-breakpoint
CREATE INDEX "documents_retain_until_index" ON "documents" USING btree ("retain_until");--> statement-breakpoint
CREATE INDEX "documents_owner_id_logo_hash_index" ON "documents" USING btree ("owner_id","logo_hash") WHERE logo_hash is not null;--> statement-breakpoint
CREATE INDEX "documents_pending_index" ON "documents" USING btree ("owner_id") WHERE pdf_hash is null;--> statement-breakpoint
CREATE INDEX "flat_fares_owner_id_client_id_index" ON "flat_fares" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "handovers_owner_id_order_id_index" ON "handovers" USING btree ("owner_id","order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "handovers_one_live_for_each_order" ON "handovers" USING btree ("owner_id","order_id") WHERE status in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "handovers_partner_id_index" ON "handovers" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "handovers_expires_at_index" ON "handovers" USING btree ("expires_at") WHERE status = 'pending' and side = 'sender';--> statement-breakpoint
CREATE INDEX "invoiced_orders_invoice_id_index" ON "invoiced_orders" USING btree ("invoice_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_invoice_per_order" ON "invoiced_orders" USING btree ("owner_id","order_id") WHERE holds_order;--> statement-breakpoint
CREATE INDEX "invoices_owner_id_issued_on_index" ON "invoices" USING btree ("owner_id","issued_on");--> statement-breakpoint
CREATE INDEX "invoices_owner_id_client_id_index" ON "invoices" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "invoices_falling_due_index" ON "invoices" USING btree ("due_on","owner_id") WHERE balance > 0 and not overdue;--> statement-breakpoint
CREATE INDEX "invoices_overdue_index" ON "invoices" USING btree ("owner_id","client_id") WHERE overdue;--> statement-breakpoint
CREATE INDEX "ledger_entries_retain_until_index" ON "ledger_entries" USING btree ("retain_until");--> statement-breakpoint
CREATE INDEX "pushes_owner_id_token_index" ON "pushes" USING btree ("owner_id","token");--> statement-breakpoint
CREATE INDEX "orders_owner_id_client_id_index" ON "orders" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "orders_owner_id_scheduled_at_index" ON "orders" USING btree ("owner_id","scheduled_at");--> statement-breakpoint
CREATE INDEX "partnerships_inviter_id_index" ON "partnerships" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "partnerships_invitee_id_index" ON "partnerships" USING btree ("invitee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "partnerships_one_for_each_pair" ON "partnerships" USING btree (least("inviter_id", "invitee_id"),greatest("inviter_id", "invitee_id")) WHERE "partnerships"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "payments_owner_id_paid_on_index" ON "payments" USING btree ("owner_id","paid_on");--> statement-breakpoint
CREATE INDEX "payments_allocations_index" ON "payments" USING gin ("allocations" jsonb_path_ops);--> statement-breakpoint
CREATE INDEX "lifecycle_watches_until_index" ON "lifecycle_watches" USING btree ("until");--> statement-breakpoint
CREATE INDEX "transmissions_due_index" ON "transmissions" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "transmissions_queue_index" ON "transmissions" USING btree ("owner_id","position") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "transmissions_owner_id_invoice_id_index" ON "transmissions" USING btree ("owner_id","invoice_id");--> statement-breakpoint
CREATE INDEX "transmissions_owner_id_kind_to_index" ON "transmissions" USING btree ("owner_id","kind","to");--> statement-breakpoint
CREATE INDEX "subscriptions_owner_id_index" ON "subscriptions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "subscriptions_ask_again_at_index" ON "subscriptions" USING btree ("ask_again_at") WHERE "subscriptions"."ask_again_at" is not null;--> statement-breakpoint
CREATE INDEX "quotes_owner_id_client_id_index" ON "quotes" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_index" ON "referrals" USING btree ("referrer_id");--> statement-breakpoint
CREATE INDEX "referrals_due_at_index" ON "referrals" USING btree ("due_at") WHERE "referrals"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "mailings_owner_id_client_id_status_at_index" ON "mailings" USING btree ("owner_id","client_id","status_at");--> statement-breakpoint
CREATE INDEX "reminder_checks_due_at_index" ON "reminder_checks" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_refreshed_at_index" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "rate_windows_ends_at_index" ON "rate_windows" USING btree ("ends_at");