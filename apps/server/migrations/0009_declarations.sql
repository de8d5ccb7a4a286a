CALL mirror_table('tax_settings', 'taxSettings');
--> statement-breakpoint
CALL mirror_table('outside_takings', 'outsideTakings');
