import { createEmptyBalance } from '@ayari/domain/wallet/balances';
import { screen, userEvent } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import * as listeners from '../../src/services/listeners';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { getCurrentRoute, renderScreen, setDocuments } from './support/renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  dismissBrowser: jest.fn(() => Promise.reject(new Error('No browser is open'))),
  openBrowserAsync: jest.fn(() => Promise.resolve({ type: 'opened' })),
}));

const user = buildUser();
const OWNED = { user_id: user.id, currency: 'NGN', created_at: START_MS, status: 'succeeded' };
const OPERATION = {
  ...OWNED,
  amount: 1000,
  wallet_tx_id: 'row',
  confirmed_amount: null,
  reversed_at: null,
};
const TOP_UP = {
  ...OPERATION,
  kind: 'topup',
  status: 'pending',
  next_step: { type: 'phone_prompt' },
};
const STARTED = { operation_id: 'operation', wallet_tx_id: 'row' };
const TRIP = {
  kind: 'booking',
  ride_id: 'ride',
  seats: 2,
  from_town_id: '2332459',
  to_town_id: '2325821',
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const buildRow = (fields) => ({ 'walletTx/row': { ...OWNED, ref_id: 'operation', ...fields } });

function buildBalance(fields) {
  const balance = { ...createEmptyBalance(user.id, fields.currency ?? 'NGN'), ...fields };
  return { [`balances/${balance.id}`]: balance };
}

describe('Wallet', () => {
  const renderWallet = (documents) =>
    renderScreen('Tabs', { screen: 'Wallet' }, { user, documents });

  test('shows the clearing part apart from the available balance', async () => {
    await renderWallet(buildBalance({ amount: 20_000, clearing_amount: 19_000 }));
    expect(screen.getByText('₦1,000')).toBeOnTheScreen();
    expect(screen.getByText('₦19,000 more is clearing')).toBeOnTheScreen();
  });

  test('shows a used currency beside the home currency', async () => {
    await renderWallet(buildBalance({ currency: 'GHS', amount: 1250 }));
    expect(screen.getByText('₦0')).toBeOnTheScreen();
    expect(screen.getByText('GH₵12.50')).toBeOnTheScreen();
  });

  test('shows no zero while the balance is unknown', async () => {
    const watchPages = jest.spyOn(listeners, 'watchPages').mockReturnValue({ stop: jest.fn() });
    await renderWallet({});
    watchPages.mockRestore();
    expect(screen.getByRole('button', { name: 'Top up' })).toBeOnTheScreen();
    expect(screen.queryByText('₦0')).toBeNull();
  });

  test('marks a debit whose withdrawal is pending', async () => {
    const subject = { kind: 'withdrawal', target: user.phone };
    await renderWallet({
      ...buildRow({ type: 'withdrawal', amount: -1000, subject }),
      'withdrawals/operation': { ...OPERATION, ...subject, status: 'pending' },
    });
    expect(screen.getByRole('button', { name: /^Withdrawal.*Pending$/ })).toBeOnTheScreen();
  });

  test('can be read by a suspended user, down to the receipt', async () => {
    const documents = buildRow({ type: 'payment', amount: -38_000, subject: TRIP });
    await renderScreen('WalletHistory', undefined, {
      user: { ...user, status: 'suspended' },
      documents,
    });
    await pressButton(/^2 seats, Lagos → Ore, Payment/);
    expect(await screen.findByText('Successful')).toBeOnTheScreen();
    expect(screen.queryByText('View trip')).toBeNull();
  });
});

test('a shared receipt includes the token', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const subject = { kind: 'electricity', target: '45012345670', provider_name: 'Ikeja Electric' };
  const documents = {
    ...buildRow({ type: 'recharge', amount: -1000, subject }),
    'recharges/operation': { ...OPERATION, ...subject, token: '00123456789012345678' },
  };
  await renderScreen('Receipt', { walletTxId: 'row' }, { user, documents });
  await pressButton('Share');
  expect(share.mock.calls[0][0].message).toContain('Token: 0012 3456 7890 1234 5678');
});

test('Tokens has an empty state', async () => {
  await renderScreen('Tokens');
  expect(screen.getByText('No tokens yet')).toBeOnTheScreen();
});

test('Withdraw leads to VerifyPhone without a verified phone', async () => {
  await renderScreen('Withdraw', undefined, { user: { ...user, verified_phone: null } });
  await pressButton('Verify my phone');
  expect(getCurrentRoute().name).toBe('VerifyPhone');
});

test('Withdraw offers no retry once the amount of an unanswered call is edited', async () => {
  const responses = { withdraw: new CallFailure('outcome_unknown') };
  const documents = buildBalance({ amount: 5000 });
  await renderScreen('Withdraw', undefined, { user, documents, responses });
  await userEvent.press(screen.getByRole('radio', { name: '₦1,000' }));
  await pressButton('Withdraw ₦1,000');
  await screen.findByRole('button', { name: 'Retry' });

  await userEvent.press(screen.getByRole('radio', { name: '₦2,000' }));

  expect(screen.getByRole('button', { name: 'Withdraw ₦2,000' })).toBeOnTheScreen();
});

describe('Top up', () => {
  async function submitTopUp(response, url = '') {
    const documents = { 'topUps/operation': { ...TOP_UP, next_step: { type: 'checkout', url } } };
    await renderScreen(
      'TopUp',
      { amount: 1000, currency: 'NGN' },
      { user, documents, responses: { topUp: response } },
    );
    await pressButton('Top up ₦1,000');
  }

  test('says when no gateway is available', async () => {
    await submitTopUp(new CallFailure('provider_unavailable'));
    expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
  });

  test('opens an HTTPS checkout page', async () => {
    await submitTopUp(STARTED, 'https://pay.example/1');
    await pressButton('Open checkout');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.example/1');
  });

  test('does not offer an HTTP checkout page', async () => {
    await submitTopUp(STARTED, 'http://pay.example/1');
    expect(await screen.findByText(/link is not secure/)).toBeOnTheScreen();
    expect(screen.queryByText('Open checkout')).toBeNull();
  });
});

describe('Recharge', () => {
  const responses = {
    listRechargeProducts: {
      products: [
        {
          code: 'mtn',
          name: 'MTN',
          kind: 'airtime',
          currency: 'NGN',
          amounts: { type: 'range', min: 50, max: 50_000 },
        },
      ],
    },
    recharge: new CallFailure('insufficient_funds', { amount: 700, currency: 'NGN' }),
    topUp: STARTED,
  };

  async function submitAirtime(amountText) {
    const documents = { ...buildBalance({ amount: 300 }), 'topUps/operation': TOP_UP };
    await renderScreen('Recharge', undefined, { user, documents, responses });
    await pressButton('My number');
    await userEvent.paste(screen.getByLabelText('Amount'), amountText);
    await pressButton('Continue');
  }

  async function topUpShortfall() {
    await submitAirtime('1000');
    await pressButton('Pay ₦1,000');
    await pressButton('Top up ₦700 and continue');
    await screen.findByText('Approve on your phone');
  }

  const confirmTopUp = () =>
    setDocuments({
      ...buildBalance({ amount: 1000 }),
      'topUps/operation': { ...TOP_UP, status: 'succeeded' },
    });

  test('says when no provider is available', async () => {
    await renderScreen('Recharge', undefined, {
      responses: { listRechargeProducts: new CallFailure('provider_unavailable') },
    });
    expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
  });

  test('names the range beside an amount outside it', async () => {
    await submitAirtime('49');
    expect(await screen.findByText('Enter an amount from ₦50 to ₦50,000.')).toBeOnTheScreen();
  });

  test('pays again once the shortfall is topped up', async () => {
    await topUpShortfall();
    await confirmTopUp();
    expect(listCallInputs('topUp')).toEqual([{ amount: 700, currency: 'NGN' }]);
    expect(listCallInputs('recharge')).toHaveLength(2);
  });

  if (Platform.OS === 'ios') {
    test('keeps the payment sheet open until the checkout above it has closed', async () => {
      dismissBrowser.mockReturnValueOnce(new Promise(() => {}));
      await topUpShortfall();
      await confirmTopUp();
      expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    });
  }

  test('does not pay again if the payment sheet was closed', async () => {
    await topUpShortfall();
    await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await confirmTopUp();
    expect(listCallInputs('recharge')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Pay ₦1,000' })).toBeEnabled();
  });
});
