import { join } from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const PORT_RULE = 'must be a number from 0 to 65535';
const SIZE_RULE = 'must be a whole number of megabytes, above 0';

const listOf = (isValid: (item: string) => boolean, rule: string) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.length && items.every(isValid), rule);

// Fastify would take a count of hops, such as 1, for the address 0.0.0.1, and so trust no proxy.
const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const countries = listOf((code) => isSupportedCountry(code), 'must be country codes, such as IN,NP');

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  SMS_URL: url(/^https?$/, 'https://gateway.example.com/send'),
  SMS_COUNTRIES: z.string().toUpperCase().pipe(countries).default(['IN']),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  MAX_MILL_MB: z.coerce.number(SIZE_RULE).int(SIZE_RULE).min(1, SIZE_RULE).default(1000),
  PUBLIC_URL: url(/^https?$/, 'https://mill.example.com'),
  TRUST_PROXY: listOf(
    (item) => proxy.safeParse(item).success,
    "must be loopback, or the proxy's addresses, such as 10.0.0.5,10.1.0.0/16",
  ).optional(),
});

export type Settings = z.infer<typeof environmentSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
}

export const sqliteFileOf = (settings: Settings) => join(settings.DATA_DIR, 'server.sqlite');
