import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { backend, CallFailure, listCallInputs } from './support/backend';
import { getNavigation } from './support/navigationProbe';
import { getCurrentRoute, renderApp, renderScreen, setOnline } from './support/renderApp';
import { authMock } from './support/serviceMocks';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function submitPhone(responses = {}, text = '0802 123 4567') {
  await renderScreen('PhoneSignIn', undefined, {
    user: null,
    responses: { sendSignInCode: {}, verifySignInCode: { token: 'newUser' }, ...responses },
  });
  await userEvent.paste(screen.getByLabelText('Phone number'), text);
  await userEvent.press(getButton('Send code'));
}

async function enterCode() {
  fireEvent.changeText(screen.getByLabelText('Code'), '482913');
  await advanceTime(100);
}

test('the Google button is absent without a client id', async () => {
  await renderApp({ user: null });
  expect(getButton('Continue with phone')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('a dismissed Google prompt shows no error', async () => {
  const useGoogleSignIn = () => ({ isReady: true, requestIdToken: async () => null });
  await renderApp({ user: null, setup: { useGoogleSignIn } });
  await userEvent.press(getButton('Continue with Google'));
  expect(getButton('Continue with Google')).toBeEnabled();
});

test('the language can be chosen before sign-in', async () => {
  await renderApp({ user: null });
  await userEvent.press(getButton('Language: English'));
  await userEvent.press(screen.getByText('Kiswahili'));
  expect(await screen.findByText('Endelea kwa simu')).toBeOnTheScreen();
});

test('a short number gets its message and is not sent', async () => {
  await submitPhone({}, '0802 123');
  expect(screen.getByText(/too short/)).toBeOnTheScreen();
  expect(listCallInputs('sendSignInCode')).toEqual([]);
});

test('a slow send disables the button', async () => {
  await submitPhone({ sendSignInCode: new Promise(() => {}) });
  expect(getButton('Send code')).toBeBusy();
  expect(getButton('Send code')).toBeDisabled();
});

test('an unreachable server shows an error with Retry', async () => {
  await submitPhone({ sendSignInCode: new CallFailure('outcome_unknown') });
  expect(screen.getByText(/couldn’t reach Ayari/)).toBeOnTheScreen();
  backend.responses.sendSignInCode = {};
  await userEvent.press(getButton('Retry'));
  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test('a code cannot be requested offline', async () => {
  await renderScreen('PhoneSignIn', undefined, { user: null });
  await setOnline(false);
  expect(getButton('Send code')).toBeDisabled();
});

test('a new code can be requested after the countdown', async () => {
  await submitPhone();
  expect(getButton(/New code in/)).toBeDisabled();
  await advanceTime(46_000);
  await userEvent.press(getButton('Send a new code'));
  expect(listCallInputs('sendSignInCode')).toEqual(
    Array(2).fill({ phone: '+2348021234567', language: 'en' }),
  );
});

test('the system back action returns from the code to the number', async () => {
  await submitPhone();
  await act(async () => getNavigation().goBack());
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0802 123 4567');
});

test('the last digit signs a new user in to Profile setup', async () => {
  await submitPhone();
  await enterCode();
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ProfileSetup');
});

test('Retry after a failed token exchange does not resubmit the used code', async () => {
  await submitPhone();
  authMock.signInWithToken.mockRejectedValueOnce(new Error('auth/network-request-failed'));
  await enterCode();
  await userEvent.press(getButton('Retry'));
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(listCallInputs('verifySignInCode')).toHaveLength(1);
});
