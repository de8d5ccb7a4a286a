CALL mirror_table('orders', 'order');
