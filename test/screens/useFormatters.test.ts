import { renderHook } from '@testing-library/react-native';
import { useFormatters } from '../../src/hooks/useFormatters';
import '../../src/locales/i18n';

// Friday 23:30 in Lagos, and Saturday 01:30 in Nairobi.
jest.mock('../../src/hooks/useNow', () => ({ useNow: () => Date.parse('2027-01-08T22:30:00Z') }));

it.each([
  ['2027-01-09', 'Africa/Lagos', 'Tomorrow'],
  ['2027-01-09', 'Africa/Nairobi', 'Today'],
  ['2027-01-08', 'Africa/Nairobi', 'Yesterday'],
  ['2027-01-10', 'Africa/Lagos', 'Sun 10 Jan'],
])('labels %s in %s as %s', (date, timeZone, expected) => {
  const { result } = renderHook(useFormatters);
  expect(result.current.formatRelativeDay(date, timeZone)).toBe(expected);
});
