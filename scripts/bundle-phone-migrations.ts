import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';

// A phone has no folder to read, so its migrations travel in the bundle, as JSON.
const migrationsFolder = fileURLToPath(new URL('../apps/mobile/migrations', import.meta.url));
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(statements, null, 2)}\n`);
