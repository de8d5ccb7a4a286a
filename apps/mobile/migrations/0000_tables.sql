CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` text GENERATED ALWAYS AS (record ->> '$.deletedAt') STORED,
	`search` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`deleted_at`,`search`);--> statement-breakpoint
CREATE TABLE `credit_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED NOT NULL,
	`year` integer GENERATED ALWAYS AS (record ->> '$.year') STORED NOT NULL,
	`sequence` integer GENERATED ALWAYS AS (record ->> '$.sequence') STORED NOT NULL,
	`search` text NOT NULL,
	`invoice_id` text GENERATED ALWAYS AS (record ->> '$.invoiceId') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_notes_by_invoice` ON `credit_notes` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `credit_notes_by_number` ON `credit_notes` (`year`,`sequence`);--> statement-breakpoint
CREATE INDEX `credit_notes_by_client` ON `credit_notes` (`client_id`,`year`,`sequence`);--> statement-breakpoint
CREATE TABLE `client_totals` (
	`client_id` text PRIMARY KEY NOT NULL,
	`client_name` text NOT NULL,
	`invoiced` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `client_totals_by_amount` ON `client_totals` (`invoiced`);--> statement-breakpoint
CREATE TABLE `month_totals` (
	`month` text PRIMARY KEY NOT NULL,
	`collected` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_totals` (
	`basis` text NOT NULL,
	`day` text NOT NULL,
	`vat_rate` integer NOT NULL,
	`net` integer NOT NULL,
	`vat` integer NOT NULL,
	PRIMARY KEY(`basis`, `day`, `vat_rate`)
);
--> statement-breakpoint
CREATE TABLE `outside_takings` (
	`id` text PRIMARY KEY NOT NULL,
	`collected_on` text GENERATED ALWAYS AS (record ->> '$.collectedOn') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outside_takings_by_day` ON `outside_takings` (`collected_on`);--> statement-breakpoint
CREATE TABLE `tax_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flat_fares` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED,
	`search` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flat_fares_by_client` ON `flat_fares` (`client_id`);--> statement-breakpoint
CREATE TABLE `handovers` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text GENERATED ALWAYS AS (record ->> '$.orderId') STORED,
	`side` text GENERATED ALWAYS AS (record ->> '$.side') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (record ->> '$.status') STORED NOT NULL,
	`scheduled_at` text GENERATED ALWAYS AS (record ->> '$.ride.scheduledAt') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `handovers_by_order` ON `handovers` (`order_id`);--> statement-breakpoint
CREATE INDEX `handovers_by_time` ON `handovers` (`scheduled_at`);--> statement-breakpoint
CREATE INDEX `handovers_by_side` ON `handovers` (`side`,`scheduled_at`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED NOT NULL,
	`year` integer GENERATED ALWAYS AS (record ->> '$.year') STORED NOT NULL,
	`sequence` integer GENERATED ALWAYS AS (record ->> '$.sequence') STORED NOT NULL,
	`search` text NOT NULL,
	`first_order_id` text GENERATED ALWAYS AS (record ->> '$.orderIds[0]') STORED,
	`issued_on` text GENERATED ALWAYS AS (record ->> '$.issuedOn') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (record ->> '$.status') STORED NOT NULL,
	`overdue` integer GENERATED ALWAYS AS (record ->> '$.overdue') STORED NOT NULL,
	`gross` integer GENERATED ALWAYS AS (record ->> '$.gross') STORED NOT NULL,
	`credited` integer GENERATED ALWAYS AS (record ->> '$.credited') STORED NOT NULL,
	`balance` integer GENERATED ALWAYS AS (record ->> '$.balance') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_by_number` ON `invoices` (`year`,`sequence`,`search`);--> statement-breakpoint
CREATE INDEX `invoices_by_client` ON `invoices` (`client_id`,`year`,`sequence`);--> statement-breakpoint
CREATE INDEX `invoices_by_client_balance` ON `invoices` (`client_id`,`balance`);--> statement-breakpoint
CREATE INDEX `invoices_by_debtor` ON `invoices` (`client_id`,`balance`) WHERE balance > 0;--> statement-breakpoint
CREATE INDEX `invoices_by_order` ON `invoices` (`first_order_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_day` ON `invoices` (`issued_on`);--> statement-breakpoint
CREATE INDEX `invoices_overdue` ON `invoices` (`overdue`,`year`,`sequence`,`balance`);--> statement-breakpoint
CREATE INDEX `invoices_to_be_paid` ON `invoices` (`year`,`sequence`,`balance`) WHERE balance > 0;--> statement-breakpoint
CREATE INDEX `invoices_credited` ON `invoices` (`year`,`sequence`) WHERE credited > 0;--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (record ->> '$.status') STORED NOT NULL,
	`scheduled_at` text GENERATED ALWAYS AS (record ->> '$.scheduledAt') STORED NOT NULL,
	`cancellation_fee` integer GENERATED ALWAYS AS (record ->> '$.cancellationFee') STORED,
	`search` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `orders_by_time` ON `orders` (`scheduled_at`,`client_id`,`search`);--> statement-breakpoint
CREATE INDEX `orders_by_status` ON `orders` (`status`,`scheduled_at`);--> statement-breakpoint
CREATE INDEX `orders_by_client` ON `orders` (`client_id`,`scheduled_at`,`status`);--> statement-breakpoint
CREATE INDEX `orders_with_fee` ON `orders` (`status`,`cancellation_fee`) WHERE cancellation_fee > 0;--> statement-breakpoint
CREATE TABLE `allocations` (
	`invoice_id` text NOT NULL,
	`payment_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `allocations_by_invoice` ON `allocations` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `allocations_by_payment` ON `allocations` (`payment_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`sequence` integer GENERATED ALWAYS AS (record ->> '$.sequence') STORED NOT NULL,
	`kind` text GENERATED ALWAYS AS (record ->> '$.kind') STORED NOT NULL,
	`reversed_id` text GENERATED ALWAYS AS (record ->> '$.reversedId') STORED,
	`paid_on` text GENERATED ALWAYS AS (record ->> '$.paidOn') STORED NOT NULL,
	`amount` integer GENERATED ALWAYS AS (record ->> '$.amount') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_by_day` ON `payments` (`paid_on`,`sequence`,`amount`);--> statement-breakpoint
CREATE INDEX `payments_by_reversed` ON `payments` (`reversed_id`);--> statement-breakpoint
CREATE TABLE `transmissions` (
	`id` text PRIMARY KEY NOT NULL,
	`invoice_id` text GENERATED ALWAYS AS (record ->> '$.invoiceId') STORED,
	`status` text GENERATED ALWAYS AS (record ->> '$.status') STORED NOT NULL,
	`last_day` text GENERATED ALWAYS AS (record ->> '$.to') STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transmissions_by_invoice` ON `transmissions` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `transmissions_by_status` ON `transmissions` (`status`,`last_day`);--> statement-breakpoint
CREATE INDEX `transmissions_by_day` ON `transmissions` (`last_day`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`issued_at` text GENERATED ALWAYS AS (record ->> '$.issuedAt') STORED NOT NULL,
	`search` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `quotes_by_time` ON `quotes` (`issued_at`);--> statement-breakpoint
CREATE TABLE `mailings` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text GENERATED ALWAYS AS (record ->> '$.documentId') STORED,
	`client_id` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED,
	`status_at` text GENERATED ALWAYS AS (record ->> '$.statusAt') STORED,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mailings_by_document` ON `mailings` (`document_id`,`status_at`);--> statement-breakpoint
CREATE INDEX `mailings_by_client` ON `mailings` (`client_id`,`status_at`);--> statement-breakpoint
CREATE TABLE `attempts` (
	`intent` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`tried_at` text NOT NULL,
	`mirrored_at` text
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`idempotency_key` text NOT NULL,
	`command` text NOT NULL,
	`request` text NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`creates` integer NOT NULL,
	`state` text DEFAULT 'queued' NOT NULL,
	`problem` text
);
--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `server_copies` (
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`record` text,
	PRIMARY KEY(`id`, `kind`)
);
