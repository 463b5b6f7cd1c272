import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodErrorMap, ZodIssueOptionalMessage, ZodType, ZodTypeDef } from 'zod/v3';

/** Returns a key of `fields:validation`, with its limit after a colon. See `useFieldError`. */
function getIssueMessage(issue: ZodIssueOptionalMessage, value: unknown): string {
  if (value === null || value === undefined || value === '') return 'required';
  if (issue.code === 'too_small') {
    return issue.type === 'number' ? `too_small:${issue.minimum}` : 'required';
  }
  if (issue.code !== 'too_big') return 'invalid';
  if (issue.type === 'string') return `too_long:${issue.maximum}`;
  return `${issue.type === 'array' ? 'too_many' : 'too_big'}:${issue.maximum}`;
}

const errorMap: ZodErrorMap = (issue, context) => ({
  message: getIssueMessage(issue, context.data),
});

export function useZodForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { errorMap, path: [], async: true }),
    defaultValues,
  });
}
