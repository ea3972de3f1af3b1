import { join } from 'node:path';
import { z } from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const PORT_RULE = 'must be a number from 0 to 65535';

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
  PUBLIC_URL: url(/^https?$/, 'https://mill.example.com'),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.infer<typeof environmentSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
}

export const sqliteFileOf = (settings: Settings) => join(settings.DATA_DIR, 'server.sqlite');
