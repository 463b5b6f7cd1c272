import { toProfile } from '@ayari/domain/accounts/profiles';
import { LANGUAGES } from '@ayari/domain/languages';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { AMINA, pressButton } from './support/chatRoom';
import { renderScreen } from './support/renderApp';

const TUNDE = toProfile(buildUser({ id: 'tunde', display_name: 'Tunde Adeyemi' }));

describe('Report', () => {
  const renderReport = (reportUser) =>
    renderScreen(
      'Report',
      { userId: TUNDE.id },
      { documents: { 'profiles/tunde': TUNDE }, responses: { reportUser } },
    );

  test('nothing is sent without a category', async () => {
    await renderReport({ report_id: 'r1' });
    await pressButton('Send report');
    expect(listCallInputs('reportUser')).toEqual([]);
  });

  test('a refused report keeps its text', async () => {
    await renderReport(new CallFailure('too_many_reports_today', { max: 20 }));
    fireEvent.press(screen.getByRole('radio', { name: 'Unsafe driving' }));
    fireEvent.changeText(screen.getByLabelText('What happened?'), 'He overtook on a bend.');
    await pressButton('Send report');
    expect(screen.getByText(/20 reports/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('He overtook on a bend.')).toBeOnTheScreen();
  });
});

test('a trusted contact is sent in E.164 form', async () => {
  await renderScreen('TrustedContacts', undefined, { responses: { addTrustedContact: {} } });
  await pressButton('Add a contact');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Mama ');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0805 123-4567');
  await pressButton('Save');
  expect(listCallInputs('addTrustedContact')).toEqual([{ name: 'Mama', phone: '+2348051234567' }]);
});

test('a blocked person whose account was deleted has a placeholder name', async () => {
  const blockList = { blocked_ids: ['tunde'], blocked_people: [{ id: 'tunde', name: '' }] };
  await renderScreen('BlockedPeople', undefined, {
    user: AMINA,
    documents: { 'blockLists/amina': blockList },
  });
  expect(screen.getByRole('button', { name: 'Unblock Deleted account' })).toBeOnTheScreen();
});

test.each([
  ['SafetyTips', 'Check before you get in'],
  ['Terms', 'What Ayari is'],
  ['Privacy', 'What we store'],
  ['Help', 'support@ayari.example'],
  ['Credits', 'GeoNames'],
] as const)('%s opens while signed out', async (route, expectedText) => {
  await renderScreen(route, undefined, { user: null });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(LANGUAGES)('the terms in %s quote the cancellation limit', async (language) => {
  await renderScreen('Terms', undefined, { language });
  expect(screen.getByText(/ 24 /)).toBeOnTheScreen();
  expect(screen.queryByText(/{{/)).toBeNull();
});

test('a suspended user can expand an answer in Help', async () => {
  await renderScreen('Help', undefined, { user: buildUser({ status: 'suspended' }) });
  await pressButton(/When do I pay for a seat/);
  expect(screen.getByText(/ends after 12 hours/)).toBeOnTheScreen();
});
