import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pickBy } from 'es-toolkit';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

const Text = z.string('is required');
const Count = z.coerce.number().int().positive();
const Port = z.coerce.number().int().min(0).max(65_535);
const Key = Text.min(32, 'needs at least 32 characters');
const PathSecret = Text.regex(/^[\w-]{32,}$/, 'needs at least 32 letters or digits');
const List = Text.transform((text) => text.split(',').map((item) => item.trim()));

const urlOf = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}`, abort: true });

/** In clear only within this machine. */
const HttpsUrl = urlOf(/^https?$/, 'https://api.example')
  .regex(/^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|\/|$)/, 'must start with https://')
  .overwrite((url) => url.replace(/\/+$/, ''));

/** The setting is a file's path. `read` throws if its content will not do. */
function fileOf<Content>(
  what: string,
  read: (text: string) => Content,
): z.ZodType<Content, string> {
  return Text.transform((path, check) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      check.addIssue({ code: 'custom', message: `must be the path of ${what}` });
      return z.NEVER;
    }
  });
}

const checkedKey = (pem: string): string =>
  String(createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }));

const AppleKeyFile = fileOf('a .p8 key', checkedKey);

const GoogleAccountFile = fileOf('a service account’s JSON key', (text) => {
  const key = z
    .object({ client_email: Text, private_key: Text, token_uri: HttpsUrl, project_id: Text })
    .parse(JSON.parse(text));
  return {
    clientEmail: key.client_email,
    privateKey: checkedKey(key.private_key),
    tokenUrl: key.token_uri,
    projectId: key.project_id,
  };
});

const Essentials = z.object({
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  PUBLIC_URL: HttpsUrl,
  STORAGE_DIR: Text,
  SIGNING_KEYS: List.pipe(z.tuple([Key], Key)),
  SMTP_HOST: Text,
  SMTP_PORT: Port.default(587),
  SMTP_SECURITY: z.enum(['tls', 'starttls', 'none']).optional(),
  MAIL_FROM: z.email('must be an e-mail address'),
  HOST: Text.default('127.0.0.1'),
  PORT: Port.default(3000),
  TRUSTED_PROXIES: List.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges')),
  ).default([]),
  METRICS_HOST: Text.default('127.0.0.1'),
  METRICS_PORT: Port.optional(),
  DATABASE_POOL_SIZE: Count.min(2).default(10),
  RENDER_THREADS: Count.default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  APP_ID: Text.default('fr.macaronvtc.app'),
  COMPANY_SEARCH_URL: HttpsUrl.optional(),
  VIES_URL: HttpsUrl.optional(),
  GEOPLATEFORME_URL: HttpsUrl.optional(),
});

/** A service is off when none of its variables is set, and needs them all as soon as one is. */
function optionalService<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>> | null> {
  const isAskedFor = (variables: object): boolean =>
    Object.keys(shape).some((name) => name in variables);
  return z.preprocess(
    (variables: object) => (isAskedFor(variables) ? variables : null),
    z.object(shape).nullable(),
  );
}

const Settings = z.object({
  server: Essentials,
  smtpLogin: optionalService({ SMTP_USER: Text, SMTP_PASSWORD: Text }),
  appStore: optionalService({
    APP_STORE_ISSUER_ID: Text,
    APP_STORE_KEY_ID: Text,
    APP_STORE_KEY_FILE: AppleKeyFile,
    APP_STORE_NOTIFICATION_SECRET: PathSecret,
  }),
  googlePlay: optionalService({
    GOOGLE_PLAY_ACCOUNT_FILE: GoogleAccountFile,
    GOOGLE_PLAY_NOTIFICATION_SECRET: PathSecret,
  }),
  apns: optionalService({
    APNS_TEAM_ID: Text,
    APNS_KEY_ID: Text,
    APNS_KEY_FILE: AppleKeyFile,
    APNS_URL: HttpsUrl.optional(),
  }),
  fcm: optionalService({ FCM_ACCOUNT_FILE: GoogleAccountFile }),
  platform: optionalService({
    PLATFORM_NAME: Text,
    PLATFORM_REGISTRATION: Text.length(4, 'must be the platform’s 4-character number'),
    PLATFORM_FLOW_URL: HttpsUrl,
    PLATFORM_DIRECTORY_URL: HttpsUrl,
    PLATFORM_TOKEN_URL: HttpsUrl,
    PLATFORM_CLIENT_ID: Text,
    PLATFORM_CLIENT_SECRET: Text,
  }),
});
export type Settings = z.output<typeof Settings>;

/** On failure, one line for each variable at fault. No line quotes a value, which may be a secret. */
export function readSettings(environment: NodeJS.ProcessEnv): Result<Settings, string[]> {
  const variables = pickBy(environment, Boolean);
  const checked = Settings.safeParse(
    Object.fromEntries(Object.keys(Settings.shape).map((group) => [group, variables])),
  );
  if (checked.success) return ok(checked.data);
  return err(checked.error.issues.map(({ path, message }) => `${String(path[1])}: ${message}`));
}
