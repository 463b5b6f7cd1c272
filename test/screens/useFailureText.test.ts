import { renderHook } from '@testing-library/react-native';
import { useFailureText } from '../../src/hooks/useFailureText';
import '../../src/locales/i18n';

it.each([
  [{ amount: 500, currency: 'NGN' }, /^Your wallet is ₦500 short/],
  [{ payer: 'passenger' }, /^The passenger needs to top up/],
  [{ payer: 'borrower' }, /^The borrower’s wallet is short/],
] as const)('formats insufficient_funds with %j', (params, expected) => {
  const { result } = renderHook(useFailureText);
  expect(result.current({ code: 'insufficient_funds', params })).toMatch(expected);
});
