import { toProfile } from '@ayari/domain/accounts/profiles';
import { createTombstone } from '@ayari/domain/accounts/tombstone';
import { screen, userEvent } from '@testing-library/react-native';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { getCurrentRoute, renderApp, renderScreen, setDocuments } from './support/renderApp';

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

const driver = buildUser({ display_name: 'Tunde Adeyemi', verified_phone: null });
const documents = { [`profiles/${driver.id}`]: toProfile(driver) };
const RATE_PARAMS = { contextType: 'rental', contextId: 'rental1', userId: driver.id } as const;

test('the Profile tab offers phone verification to a Google user', async () => {
  await renderScreen('Tabs', { screen: 'Profile' }, { user: driver });
  await userEvent.press(screen.getByText('Verify phone'));
  expect(getCurrentRoute().name).toBe('VerifyPhone');
});

test('a refused gender change is explained, and the form keeps its values', async () => {
  await renderScreen('EditProfile', undefined, {
    responses: { saveProfile: new CallFailure('gender_locked') },
  });
  await userEvent.press(screen.getByText('Male'));
  await pressButton('Save');
  expect(screen.getByText(/while you have a women-only ride/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Male' })).toBeChecked();
});

test('leaving an edited profile asks first', async () => {
  await renderScreen('EditProfile');
  await userEvent.paste(screen.getByLabelText('Name'), 'Amina B.');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unrated, unverified person is shown as New, without a tick', async () => {
  await renderScreen('PublicProfile', { userId: driver.id }, { documents });
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(screen.queryByText('Phone verified')).toBeNull();
});

test('the profile of a deleted account says that the person has left', async () => {
  await renderScreen('PublicProfile', { userId: 'deletedUser' });
  expect(screen.getByText('This person has left Ayari')).toBeOnTheScreen();
});

test('a rating needs stars', async () => {
  await renderScreen('Rate', RATE_PARAMS, { documents });
  await pressButton('Send rating');
  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('a rating is sent with its context', async () => {
  await renderScreen('Rate', RATE_PARAMS, { documents, responses: { rate: {} } });
  await userEvent.press(screen.getByLabelText('5 stars'));
  await pressButton('Send rating');
  expect(listCallInputs('rate')).toEqual([
    { context_type: 'rental', context_id: 'rental1', stars: 5, comment: '' },
  ]);
});

test('a refused deletion offers the way out', async () => {
  const deleteAccount = new CallFailure('balance_remains', { amount: 5000, currency: 'NGN' });
  await renderScreen('DeleteAccount', undefined, { responses: { deleteAccount } });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

test('a mistyped status shows the suspended notice', async () => {
  const user = buildUser();
  await renderApp({ user });
  await setDocuments({ [`users/${user.id}`]: { ...user, status: 'suspnded' } });
  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
});

test('a deletion on another phone signs this one out', async () => {
  const user = buildUser();
  await renderApp({ user });
  await setDocuments({ [`users/${user.id}`]: createTombstone(user, START_MS) });
  expect(await screen.findByText('Continue with phone')).toBeOnTheScreen();
});

test('the language is sent once, and a change by another phone is left alone', async () => {
  const user = buildUser({ language: 'en' });
  await renderApp({ user, language: 'sw', responses: { setLanguage: {} } });
  await setDocuments({ [`users/${user.id}`]: { ...user, language: 'fr' } });
  expect(listCallInputs('setLanguage')).toEqual([{ language: 'sw' }]);
});
