import { z } from 'zod/v3';
import type { ParseResult } from '../parseResult';

/** A form schema whose output is the parsed value, and whose issue message is the error code. */
export function createParserSchema<Value>(parse: (text: string) => ParseResult<Value, string>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue({ code: z.ZodIssueCode.custom, message: result.code, fatal: true });
    return z.NEVER;
  });
}
