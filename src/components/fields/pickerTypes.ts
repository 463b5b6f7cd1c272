import type { FieldProps } from '../common/FieldFrame';
import type { IconName } from '../common/Icon';

export interface PickerFieldProps extends FieldProps {
  mode: 'date' | 'time';
  icon: IconName;
  /** 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode. */
  value: string | null;
  /** `value` in the user's language. */
  displayValue: string | null;
  onChange: (value: string) => void;
  /** Makes the field optional: it gets a button that clears the value. */
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
  minDate?: string;
  maxDate?: string;
}
