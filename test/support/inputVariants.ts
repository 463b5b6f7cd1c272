import { inspect } from 'node:util';

import { photoUrlSchema } from '@ayari/domain/photos/photoUrl';
import { idSchema } from '@ayari/domain/schemas';
import { dateSchema } from '@ayari/domain/time/calendar';
import { z } from 'zod/v3';

type FieldPath = (string | number)[];

/** One node of an input: the input itself, a field, or the first item of an array. */
export interface InputField {
  path: FieldPath;
  /** Without its `nullable` wrapper. */
  schema: z.ZodTypeAny;
  isNullable: boolean;
  value: unknown;
}

/** `value` must be valid, with no `null` and no empty array, so that every field is reached. */
export function listInputFields(schema: z.ZodTypeAny, value, path: FieldPath = []): InputField[] {
  if (value === null || value === undefined) {
    throw new Error(`The valid input needs a value at "${path.join('.')}".`);
  }
  const isNullable = schema instanceof z.ZodNullable;
  const field = { path, schema: isNullable ? schema.unwrap() : schema, isNullable, value };
  const baseSchema =
    field.schema instanceof z.ZodEffects ? field.schema.sourceType() : field.schema;

  if (Array.isArray(value))
    return [field, ...listInputFields(baseSchema.element, value[0], [...path, 0])];
  if (typeof value !== 'object') return [field];
  const children = Object.keys(baseSchema.shape).flatMap((key) =>
    listInputFields(baseSchema.shape[key], value[key], [...path, key]),
  );
  return [field, ...children];
}

/** A copy of `input` with `value` at `path`. `undefined` removes a field of an object. */
export function replaceValue(input, [key, ...rest]: FieldPath, value: unknown) {
  if (key === undefined) return value;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = replaceValue(input[key], rest, value);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

export function describeChange(path: FieldPath, value: unknown): string {
  const valueText = inspect(value, {
    depth: 0,
    maxArrayLength: 1,
    maxStringLength: 30,
    breakLength: Infinity,
  });
  return `${['input', ...path].join('.')} = ${valueText}`;
}

const JSON_SAMPLES = [true, 1, '1', [], {}];
const MALFORMED_KEYS = ['', 'a/b', 'a/b/c', '..', '__proto__'];

function getJsonType(value: unknown): string {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** User text is cleaned and then checked, which takes a pipeline. Any other string is a key or a code. */
function isUserText({ schema }: InputField): boolean {
  return (schema instanceof z.ZodEffects ? schema.innerType() : schema) instanceof z.ZodPipeline;
}

/** These bounds are not read from the schema, so that a field which lacks one is found. */
function listOutOfRangeValues(field: InputField): unknown[] {
  const { value } = field;
  if (typeof value === 'number') return [value + 0.5, -1, 1e9, 2 ** 53, 1e308];
  if (typeof value === 'string')
    return ['1'.repeat(100_000), ...(isUserText(field) ? [] : MALFORMED_KEYS)];
  if (Array.isArray(value)) {
    const [item] = value;
    return [
      Array.from({ length: 5000 }, (_, index) => (typeof item === 'string' ? item + index : item)),
    ];
  }
  return typeof value === 'object' ? [{ ...value, is_admin: true }] : [];
}

/** Values that every callable must refuse in `field`. */
export function listInvalidValues(field: InputField): unknown[] {
  return [
    undefined,
    ...(field.isNullable ? [] : [null]),
    ...JSON_SAMPLES.filter((sample) => getJsonType(sample) !== getJsonType(field.value)),
    ...listOutOfRangeValues(field),
  ];
}

/** Values that may pass the schema, and that a handler must then accept or refuse, but survive. */
export function listUnusualValues(field: InputField): unknown[] {
  const { schema, value } = field;
  if (schema === dateSchema) return ['0000-01-01', '1969-12-31', '2027-02-29', '9999-12-31'];
  if (schema === idSchema) return ['constructor', 'a'.repeat(128)];
  if (schema === photoUrlSchema) return [`/photo/${'0'.repeat(32)}`];
  if (schema instanceof z.ZodEnum) return [schema.options.findLast((option) => option !== value)];
  if (schema instanceof z.ZodNumber) return [schema.minValue ?? 0, schema.maxValue ?? 0];
  if (Array.isArray(value)) return [[], [value[0], value[0]]];
  // The last text ends in half of an emoji, which is what cutting a text to a length can leave.
  if (isUserText(field)) return ['\0 \u202e', '__name__/a.b \ud83d'];
  return typeof value === 'string' ? ['constructor'] : [];
}
