import { MINUTE_MS } from '@ayari/domain/time/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { advanceTime, AMINA, pressButton } from './support/chatRoom';
import { renderScreen, setOnline } from './support/renderApp';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: jest.fn(),
  // A GPS fix that never arrives.
  getCurrentPositionAsync: () => new Promise(() => {}),
}));

const BOARDING_CODE = '7391';
const MAMA = { name: 'Mama', phone: '+2348051234567' };
const POSITION = {
  coords: { latitude: 6.74716, longitude: 4.8761 },
  timestamp: START_MS - 12 * MINUTE_MS,
};

async function renderTrip({ ride = buildRide(), contacts = [MAMA], granted = true } = {}) {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted } as never);
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue(granted ? (POSITION as never) : null);
  const booking = buildBooking({ status: 'accepted', passenger_id: AMINA.id }, ride);
  await renderScreen(
    'Booking',
    { bookingId: booking.id },
    {
      user: AMINA,
      documents: {
        [`rides/${ride.id}`]: ride,
        [`bookings/${booking.id}`]: booking,
        [`tripCards/${booking.id}`]: {
          passenger_id: AMINA.id,
          plate: 'KJA 482 XY',
          boarding_code: BOARDING_CODE,
        },
        [`trustedContacts/${AMINA.id}`]: { contacts },
      },
    },
  );
  await advanceTime();
  await setOnline(false);
}

async function holdSos() {
  fireEvent(screen.getByRole('button', { name: 'Hold for SOS' }), 'longPress');
  await advanceTime();
}

test('holding SOS opens the dialler offline', async () => {
  await renderTrip();
  await holdSos();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('holding the SOS button in the header opens the dialler', async () => {
  await renderTrip();
  fireEvent(screen.getByRole('button', { name: 'SOS' }), 'longPress');
  await advanceTime();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('a suspended user opens the dialler in one press', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen('Suspended', undefined, { user: { ...AMINA, status: 'suspended' } });
  await pressButton('Emergency: call 112');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('tapping SOS opens the dialler only after a confirmation', async () => {
  await renderTrip();
  await pressButton('Hold for SOS');
  expect(Linking.openURL).not.toHaveBeenCalled();
  await pressButton('Open SOS');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('the SMS has the cached position and its age while GPS gives no fix', async () => {
  await renderTrip();
  await holdSos();
  await pressButton('Text my contacts');
  expect(sendSMSAsync).toHaveBeenCalledWith(
    [MAMA.phone],
    expect.stringContaining('12 min ago: https://maps.google.com/?q=6.74716,4.87610'),
  );
});

test('SOS works without contacts or location permission, and does not prompt', async () => {
  await renderTrip({ contacts: [], granted: false });
  await holdSos();
  await pressButton('Text someone');
  expect(sendSMSAsync).toHaveBeenCalledWith([], expect.stringContaining('no position'));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a phone without a dialler is told which number to dial', async () => {
  await renderTrip();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));
  await holdSos();
  expect(screen.getByText(/Dial 112 on any phone/)).toBeOnTheScreen();
});

test("a cross-border trip offers each country's number instead of dialling", async () => {
  await renderTrip({ ride: buildRide({}, { stops: buildStops(TOWN_IDS.lagos, TOWN_IDS.accra) }) });
  await holdSos();
  expect(Linking.openURL).not.toHaveBeenCalled();
  await pressButton('Call 191');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:191');
});

test("the SMS of a cross-border trip names each country's number", async () => {
  await renderTrip({ ride: buildRide({}, { stops: buildStops(TOWN_IDS.lagos, TOWN_IDS.accra) }) });
  await holdSos();
  await pressButton('Text my contacts');
  expect(sendSMSAsync).toHaveBeenCalledWith(
    [MAMA.phone],
    expect.stringContaining('112 (Nigeria), 191 (Ghana)'),
  );
});

test('the shared trip has the plate and not the boarding code', async () => {
  const share = jest.spyOn(Share, 'share');
  await renderTrip();
  await pressButton('Share my trip');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('KJA 482 XY') });
  expect(share).toHaveBeenCalledWith({ message: expect.not.stringContaining(BOARDING_CODE) });
});

test('a denied location permission points to the settings', async () => {
  await renderTrip({ granted: false });
  await pressButton(/Allow location for SOS/);
  expect(screen.getByText('Location is off for Ayari')).toBeOnTheScreen();
});
