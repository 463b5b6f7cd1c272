import type { CountryCode } from '@ayari/domain/places/countries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { UiProvider } from '../../src/components/common/UiProvider';
import { AmountField } from '../../src/components/fields/AmountField';
import { CountryField } from '../../src/components/fields/CountryField';
import { DateField } from '../../src/components/fields/DateField';
import { PhoneField } from '../../src/components/fields/PhoneField';
import { TimeField } from '../../src/components/fields/TimeField';
import '../../src/locales/i18n';

const onChange = jest.fn();

function renderField(field: ReactElement) {
  jest.useFakeTimers();
  render(<UiProvider>{field}</UiProvider>);
}

function openNativePicker(label: string) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

function pickNativeValue(label: string, date: Date) {
  const picker = openNativePicker(label);
  act(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function PhoneForm() {
  const [text, setText] = useState('');
  const [country, setCountry] = useState<CountryCode>('NG');
  return (
    <PhoneField
      label="Phone"
      value={text}
      onChange={setText}
      country={country}
      onCountryChange={setCountry}
    />
  );
}

it.each([
  ['NGN', 'numeric'],
  ['GHS', 'decimal'],
] as const)('AmountField gives %s the %s keypad', (currency, inputMode) => {
  renderField(<AmountField label="Price" currency={currency} value="" onChange={onChange} />);
  expect(screen.getByLabelText('Price')).toHaveProp('inputMode', inputMode);
});

it('PhoneField moves a pasted calling code to the prefix cell', () => {
  renderField(<PhoneForm />);
  fireEvent.changeText(screen.getByLabelText('Phone'), '+255754000111');
  expect(screen.getByLabelText('Tanzania, +255. Change country')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('754 000 111');
});

it('CountryField selects a search result', () => {
  renderField(<CountryField label="Country" value="NG" onChange={onChange} />);
  fireEvent.press(screen.getByText('Nigeria'));
  fireEvent.changeText(screen.getByLabelText('Country or calling code'), 'zam');
  fireEvent.press(screen.getByText('Zambia'));
  expect(onChange).toHaveBeenCalledWith('ZM');
});

describe('DateField', () => {
  it('reports the calendar date that was picked', () => {
    renderField(<DateField label="Date" value={null} onChange={onChange} />);
    pickNativeValue('Date', new Date(2027, 0, 20, 23, 59));
    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });

  it('opens on minDate when the value precedes it', () => {
    renderField(
      <DateField label="Date" value="2027-01-05" minDate="2027-01-09" onChange={onChange} />,
    );
    expect(openNativePicker('Date').value).toEqual(new Date(2027, 0, 9, 12));
  });

  it('names the limit when the value is out of range', () => {
    renderField(
      <DateField label="Date" value="2027-01-10" maxDate="2027-01-09" onChange={onChange} />,
    );
    expect(screen.getByText('Choose Sat 9 Jan or earlier.')).toBeOnTheScreen();
  });

  it('clears an optional date', () => {
    const onClear = jest.fn();
    renderField(
      <DateField label="Date" value="2027-01-09" onChange={onChange} onClear={onClear} />,
    );
    fireEvent.press(screen.getByLabelText('Clear Date'));
    expect(onClear).toHaveBeenCalledTimes(1);
  });
});

it('TimeField reports the picked time on the 24-hour clock', () => {
  renderField(<TimeField label="Time" value="08:00" onChange={onChange} />);
  pickNativeValue('Time', new Date(2001, 0, 15, 17, 5));
  expect(onChange).toHaveBeenCalledWith('17:05');
});
