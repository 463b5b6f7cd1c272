import { PickerField } from './PickerField';
import type { PickerFieldProps } from './pickerTypes';

type TimeFieldProps = Omit<
  PickerFieldProps,
  'mode' | 'icon' | 'displayValue' | 'minDate' | 'maxDate'
>;

export function TimeField(props: TimeFieldProps) {
  return <PickerField {...props} mode="time" icon="clock-outline" displayValue={props.value} />;
}
