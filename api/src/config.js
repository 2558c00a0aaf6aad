import path from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { StartupError } from './startupError.js';

const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const settings = z.object({
  PORT: z.coerce.number({ error: 'must be a number from 0 to 65535' }).int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('putlog', { suffix: '' }).data),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/putlog'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().default('Putlog <putlog@localhost>'),
  PUBLIC_URL: address(/^https?$/, 'https://putlog.example.com'),
  TRUST_PROXY: z.string().optional(),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1'),
});

const parsed = settings.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
if (!parsed.success) throw new StartupError(parsed.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));

/** The server fills in PUBLIC_URL, when it is unset, once it knows its port. */
export const config = { ...parsed.data, DATA_DIR: path.resolve(parsed.data.DATA_DIR), PUBLIC_URL: parsed.data.PUBLIC_URL?.replace(/\/+$/, '') };
