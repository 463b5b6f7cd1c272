import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useFieldError } from '../../hooks/useFieldError';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  render: (field: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Binds one field of a form to a controlled input, with its error translated. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  const translateError = useFieldError();
  return render({
    value: field.value,
    onChange: field.onChange,
    error: translateError(fieldState.error?.message),
  });
}
