import { FIELDS, isTimeZone } from '@mill/core';
import { z } from 'zod';

export const wireRow = z.record(z.string(), z.unknown()).describe('A row in the backup format');
export const membership = z.object({ mill: wireRow, member: wireRow });
export const noContent = z.undefined().describe('Done');
export const failure = { default: z.object({ code: z.string(), error: z.string() }).describe('A failure') };

export const typedText = z.string({ error: 'must be text' }).max(300, 'is too long');
export const name = z
  .string({ error: 'must be text' })
  .trim()
  .pipe(FIELDS.mills.name.schema as z.ZodType<string, string>);
export const timeZone = typedText.refine(isTimeZone, 'is not a known time zone');
export const commit = z
  .string()
  .regex(/^[\x20-\x7e]{0,100}$/, 'is not a commit token')
  .nullish();
