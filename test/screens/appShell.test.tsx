import { act, screen, userEvent } from '@testing-library/react-native';

import { restartBackendConnection } from '../../src/services/connection';
import { failNextWrite, returnToForeground } from './support/device';
import { getCurrentRoute, renderApp, renderScreen, setOnline } from './support/renderApp';
import { connectionMock } from './support/serviceMocks';

test('a signed-in user starts on Home', async () => {
  await renderApp();

  expect(getCurrentRoute().name).toBe('Home');
});

test('pressing a tab opens its screen', async () => {
  await renderApp();

  await userEvent.press(screen.getByText('Profile'));

  expect(getCurrentRoute().name).toBe('Profile');
});

test('the tabs follow the language of the phone', async () => {
  await renderApp({ language: 'fr' });

  expect(screen.getByText('Profil')).toBeOnTheScreen();
});

test('losing the network shows the offline banner', async () => {
  await renderScreen('PhoneSignIn', undefined, { user: null });
  expect(screen.queryByText('You’re offline')).toBeNull();

  await setOnline(false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('a start on a connection that carries no data shows the offline banner', async () => {
  jest.spyOn(connectionMock, 'watchBackend').mockReturnValueOnce(jest.fn());
  await renderApp();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('returning to the foreground while offline reconnects at once', async () => {
  await renderApp();
  await setOnline(false);
  restartBackendConnection.mockClear();

  await returnToForeground();

  expect(restartBackendConnection).toHaveBeenCalledTimes(1);
});

test('a failed write to storage shows a warning', async () => {
  failNextWrite();

  await renderApp();

  expect(screen.getByText(/Free up some storage space/)).toBeOnTheScreen();
});
