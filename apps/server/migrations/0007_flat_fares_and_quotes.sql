CALL mirror_table('flat_fares', 'flatFare');
--> statement-breakpoint
CALL mirror_table('quotes', 'quote');
