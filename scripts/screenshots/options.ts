import { parseArgs } from 'node:util';

import { LANGUAGES } from '@ayari/domain/languages';
import { z } from 'zod/v3';

const optionsSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  width: z.coerce.number().int().positive().default(390),
  height: z.coerce.number().int().positive().default(844),
  'text-scale': z.coerce.number().positive().default(1),
  extremes: z.boolean().default(false),
});

export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      language: { type: 'string' },
      width: { type: 'string' },
      height: { type: 'string' },
      'text-scale': { type: 'string' },
      extremes: { type: 'boolean' },
    },
  });
  const { 'text-scale': textScale, ...options } = optionsSchema.parse(values);
  return { ...options, textScale };
}
