import { z } from 'zod';

const tidy = (value: string) => value.replace(/\r\n?/g, '\n').trim();

/** The length that every limit and counter uses: code points, after trimming. */
export const textLength = (value: string): number => Array.from(tidy(value)).length;

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

interface TextRule {
  max: number;
  /** Makes the text required. */
  min?: { length: number; message: string };
}

const bounded = (schema: z.ZodString, { min, max }: TextRule) =>
  schema
    .refine(
      (value) => !UNSTORABLE.test(value),
      'This holds a character we can’t save. Retype it and try again.',
    )
    .refine((value) => !min || (VISIBLE.test(value) && textLength(value) >= min.length), min?.message)
    .refine((value) => textLength(value) <= max, `Keep it to ${max.toLocaleString('en')} characters.`)
    .meta({ minLength: min?.length ?? 0, maxLength: max });

export const paragraph = (rule: TextRule) => bounded(z.string(rule.min?.message).overwrite(tidy), rule);

export const line = (rule: TextRule) =>
  bounded(
    z.string(rule.min?.message).overwrite((value) => value.replace(/\s+/g, ' ').trim()),
    rule,
  );
