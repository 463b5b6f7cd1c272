import { suggestStops } from '@ayari/domain/towns/suggestStops';
import { getTown } from '@ayari/domain/towns/towns';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { hasOverlap, positionLabels } from '../../src/components/towns/labelLayout';
import { createProjection } from '../../src/components/towns/routeProjection';
import { RouteView } from '../../src/components/towns/RouteView';
import { TownField } from '../../src/components/towns/TownField';
import { getCurrentPosition, getLastKnownPosition } from '../../src/services/location';
import { renderApp, setOnline } from './support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const locationMock = Location as unknown as Record<string, jest.Mock>;
const ORE_LOCATION = { coords: { latitude: 6.75, longitude: 4.88 }, timestamp: 1 };
const ROUTE_TOWN_IDS = ['2332459', '2323411', '2325821', '2347283'];
const ROUTE_LABEL = 'Map of the route: Lagos, Sagamu, Ore, Benin City';

function OriginField() {
  const [townId, setTownId] = useState<string | null>(null);
  return <TownField label="Origin" homeCountry="NG" value={townId} onChange={setTownId} />;
}

function SampleRoute() {
  return <RouteView townIds={ROUTE_TOWN_IDS} fromIndex={1} toIndex={2} />;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

async function openPicker() {
  await renderApp({ setup: { Overlay: OriginField } });
  await pressButton(/^Origin/);
}

async function selectTown(query, name) {
  fireEvent.changeText(screen.getByLabelText('Search towns'), query);
  await pressButton(name);
}

function listDrawnLabels() {
  fireEvent(screen.getByLabelText(ROUTE_LABEL), 'layout', {
    nativeEvent: { layout: { width: 328 } },
  });
  return screen.UNSAFE_queryAllByType(SvgText).map((label) => label.props.children);
}

beforeEach(() => {
  locationMock.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  locationMock.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  locationMock.getLastKnownPositionAsync.mockResolvedValue(null);
  locationMock.getCurrentPositionAsync.mockResolvedValue(ORE_LOCATION);
});

describe('the town picker', () => {
  test('selects a match and closes', async () => {
    await openPicker();
    await selectTown('shagamu', /Sagamu/);
    expect(screen.getByLabelText('Origin, Sagamu')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search towns')).toBeNull();
  });

  test('reopens with the last selection under Recent', async () => {
    await openPicker();
    await selectTown('shagamu', /Sagamu/);
    await pressButton(/^Origin/);
    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(screen.getByText('Ogun State, Nigeria')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openPicker();
    fireEvent.changeText(screen.getByLabelText('Search towns'), 'xqzzyw');
    expect(screen.getByText('No town found')).toBeOnTheScreen();
  });

  test('closes on the back button', async () => {
    await openPicker();
    fireEvent(
      screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible),
      'requestClose',
    );
    expect(screen.queryByLabelText('Search towns')).toBeNull();
  });
});

describe('the nearest town', () => {
  test('requests permission only after a tap', async () => {
    await openPicker();
    expect(locationMock.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await pressButton(/Use my location/);
    expect(screen.getByText('Ore')).toBeOnTheScreen();
  });

  test('appears without a tap once permission is granted', async () => {
    locationMock.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await openPicker();
    expect(screen.getByText('Ore')).toBeOnTheScreen();
  });

  test('explains a denied permission', async () => {
    locationMock.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await openPicker();
    await pressButton(/Use my location/);
    expect(screen.getByText(/Location isn’t allowed/)).toBeOnTheScreen();
  });

  test('explains that location services are off', async () => {
    locationMock.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
    await openPicker();
    await pressButton(/Use my location/);
    expect(screen.getByText(/We couldn’t find you/)).toBeOnTheScreen();
  });
});

test('getCurrentPosition resolves to null at its timeout', async () => {
  jest.useFakeTimers();
  locationMock.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await position).toBeNull();
});

test('getLastKnownPosition resolves to null without permission', async () => {
  locationMock.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
  expect(await getLastKnownPosition()).toBeNull();
});

describe('the route view', () => {
  if (Platform.OS === 'ios') {
    test('shows a marker for each town on the native map', async () => {
      await renderApp({ setup: { Overlay: SampleRoute } });
      const titles = screen.UNSAFE_root.findAllByType('Marker').map((marker) => marker.props.title);
      expect(titles).toEqual(['Lagos', 'Sagamu', 'Ore', 'Benin City']);
    });
  } else {
    test('draws the route when the build has no map key', async () => {
      await renderApp({ setup: { Overlay: SampleRoute } });
      expect(listDrawnLabels()).toHaveLength(4);
    });
  }

  test('draws the route when offline', async () => {
    await renderApp({ setup: { Overlay: SampleRoute } });
    await setOnline(false);
    expect(listDrawnLabels().sort()).toEqual(['Benin City', 'Lagos', 'Ore', 'Sagamu']);
  });

  test('keeps the labels of a crowded route apart', () => {
    const size = { width: 288, height: 190 };
    const towns = [getTown('360630'), ...suggestStops('360630', '361058'), getTown('361058')];
    const project = createProjection(towns, size);
    const requests = towns.map((town) => ({
      text: town.name,
      anchor: project(town),
      isPrimary: false,
    }));
    const boxes = positionLabels(requests, size).map((label) => label.box);
    expect(boxes.length).toBeGreaterThanOrEqual(7);
    expect(boxes.filter((a) => boxes.some((b) => a !== b && hasOverlap(a, b)))).toEqual([]);
  });
});
