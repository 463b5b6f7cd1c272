import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute, renderApp, renderScreen, setOnline } from './support/renderApp';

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
