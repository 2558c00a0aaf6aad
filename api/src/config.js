import path from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { StartupError } from './startupError.js';

const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const fingerprints = z
  .string()
  .transform((list) => list.toUpperCase().match(/[^\s,]+/g) ?? [])
  .pipe(
    z.array(z.string().regex(FINGERPRINT, 'must be SHA-256 fingerprints as keytool prints them, with commas between')),
  );

const settings = z.object({
  PORT: z.coerce.number({ error: 'must be a number from 0 to 65535' }).int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('putlog', { suffix: '' }).data),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/putlog'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().default('Putlog <putlog@localhost>'),
  PUBLIC_URL: address(/^https?$/, 'https://putlog.example.com'),
  TRUST_PROXY: z.string().optional(),
  SIGN_UP: z.enum(['open', 'closed'], { error: 'must be open or closed' }).default('open'),
  FILES_GB_PER_PERSON: z.coerce.number({ error: 'must be a number above 0' }).positive().default(2),
  CLOCK_IS_RIGHT: z.iso.date({ error: 'must be today’s date, as in 2027-01-06' }).optional(),
  REQUEST_LOG: z.stringbool({ error: 'must be on or off' }).default(false),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1'),
  PHONE_APP_ID: z.string().default('uk.putlog.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.default([]),
});

const parsed = settings.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
if (!parsed.success)
  throw new StartupError(parsed.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));

/** The server fills in PUBLIC_URL, when it is unset, once it knows its port. */
export const config = {
  ...parsed.data,
  DATA_DIR: path.resolve(parsed.data.DATA_DIR),
  BACKUP_DIR: path.resolve(parsed.data.BACKUP_DIR ?? path.join(parsed.data.DATA_DIR, 'backups')),
  PUBLIC_URL: parsed.data.PUBLIC_URL?.replace(/\/+$/, ''),
};
