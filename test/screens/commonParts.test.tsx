import { MINUTE_MS } from '@ayari/domain/time/durations';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { Provider } from 'react-redux';

import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Button } from '../../src/components/common/Button';
import { CodeInput } from '../../src/components/common/CodeInput';
import { CommandButton } from '../../src/components/common/CommandButton';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';
import { PagedList } from '../../src/components/common/PagedList';
import { PersonRow } from '../../src/components/common/PersonRow';
import { Screen } from '../../src/components/common/Screen';
import { Stepper } from '../../src/components/common/Stepper';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { Text } from '../../src/components/common/Text';
import { TextField } from '../../src/components/common/TextField';
import { UiProvider } from '../../src/components/common/UiProvider';
import { useConfirm } from '../../src/hooks/useConfirm';
import { useToast } from '../../src/hooks/useToast';
import { i18n } from '../../src/locales/i18n';
import { setHasNetwork } from '../../src/redux/slices/connection';
import { createStore } from '../../src/redux/store';
import { START_MS } from '../support/startTime';

jest.mock('../../src/hooks/useNow', () => ({ useNow: () => Date.now() }));
jest.mock('../../src/hooks/usePhotoUri', () => ({ usePhotoUri: () => null }));

const TIMEOUT_FAILURE = { code: 'outcome_unknown', params: {} } as const;

async function renderPart(element, { isOnline = true } = {}) {
  jest.useFakeTimers({ now: START_MS });
  const store = createStore();
  store.dispatch(setHasNetwork(isOnline));
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <UiProvider>{children}</UiProvider>
    </Provider>
  );
  render(element, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(300));
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

describe('Screen', () => {
  it('shows the age of its data when offline', async () => {
    await renderPart(<Screen syncedAtMs={START_MS - 5 * MINUTE_MS} />, { isOnline: false });
    expect(screen.getByText('Updated 5 min ago')).toBeOnTheScreen();
  });

  it('shows no banner when online', async () => {
    await renderPart(<Screen syncedAtMs={START_MS} />);
    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

describe('CommandButton', () => {
  const onPress = jest.fn();
  const buildButton = (command = {}) => (
    <CommandButton
      label="Pay"
      onPress={onPress}
      command={{ isRunning: false, failure: null, ...command }}
    />
  );

  it('ignores a press while running', async () => {
    await renderPart(buildButton({ isRunning: true }));
    await pressButton('Pay');
    expect(onPress).not.toHaveBeenCalled();
  });

  it('offers a retry after a timeout', async () => {
    await renderPart(buildButton({ failure: TIMEOUT_FAILURE }));
    await pressButton('Retry');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is disabled offline, with the reason', async () => {
    await renderPart(buildButton(), { isOnline: false });
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
    expect(screen.getByText('You need a connection to do this.')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const loadMore = jest.fn();
  const retry = jest.fn();
  const loadingList = {
    data: undefined,
    failure: null,
    syncedAtMs: null,
    isStale: false,
    hasMore: false,
    isLoadingMore: false,
    loadMore,
    retry,
  };
  const buildList = (overrides = {}) => (
    <PagedList<string>
      list={{ ...loadingList, ...overrides }}
      getKey={(town) => town}
      getSectionTitle={(town) => town.charAt(0)}
      renderItem={(town) => <Text>{town}</Text>}
      empty={<Text>No towns</Text>}
    />
  );

  it('shows skeletons while loading', async () => {
    await renderPart(buildList());
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state for an empty result', async () => {
    await renderPart(buildList({ data: [] }));
    expect(screen.getByText('No towns')).toBeOnTheScreen();
  });

  it('shows the offline state when nothing is cached', async () => {
    await renderPart(buildList(), { isOnline: false });
    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    await renderPart(buildList({ failure: TIMEOUT_FAILURE }));
    await pressButton('Retry');
    expect(retry).toHaveBeenCalledTimes(1);
  });

  it('keeps cached items, with a warning, after a failed refresh', async () => {
    await renderPart(buildList({ data: ['Accra'], failure: TIMEOUT_FAILURE }));
    expect(screen.getByText('Accra')).toBeOnTheScreen();
    expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
  });

  it('renders one heading per section', async () => {
    await renderPart(buildList({ data: ['Abuja', 'Accra', 'Dakar'] }));
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'A',
      'D',
    ]);
  });

  it('loads the next page', async () => {
    await renderPart(buildList({ data: ['Accra'], hasMore: true }));
    await pressButton('Show more');
    expect(loadMore).toHaveBeenCalledTimes(1);
  });
});

describe('overlays', () => {
  const onAnswer = jest.fn();

  function OverlayButtons() {
    const confirm = useConfirm();
    const showToast = useToast();
    return (
      <>
        <Button
          label="Open dialog"
          onPress={() =>
            confirm({ title: 'Delete this car?', confirmLabel: 'Delete' }).then(onAnswer)
          }
        />
        <Button label="Show toast" onPress={() => showToast({ message: 'Car saved' })} />
      </>
    );
  }

  const buildSheet = (props = {}) => (
    <BottomSheet visible title="Car" onClose={jest.fn()} {...props}>
      <OverlayButtons />
    </BottomSheet>
  );

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a confirmation answered with %s to %s', async (label, expected) => {
    await renderPart(<OverlayButtons />);
    await pressButton('Open dialog');
    await pressButton(label);
    expect(onAnswer.mock.calls).toEqual([[expected]]);
  });

  it('cancels a confirmation on Android back', async () => {
    await renderPart(<OverlayButtons />);
    await pressButton('Open dialog');
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    expect(onAnswer.mock.calls).toEqual([[false]]);
  });

  it('confirms once after a double tap', async () => {
    await renderPart(<OverlayButtons />);
    await pressButton('Open dialog');
    await pressButton('Open dialog');
    await pressButton('Delete');
    expect(onAnswer.mock.calls).toEqual([[false], [true]]);
  });

  it('renders a toast inside the open modal', async () => {
    await renderPart(buildSheet());
    await pressButton('Show toast');
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Car saved')).toBeOnTheScreen();
  });

  it('calls the latest onHidden when a sheet has closed', async () => {
    const onHidden = jest.fn();
    await renderPart(buildSheet());
    screen.rerender(buildSheet({ visible: false, onHidden }));
    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

describe('CodeInput', () => {
  const onComplete = jest.fn();

  async function changeCode(value, text) {
    await renderPart(
      <CodeInput
        label="Code"
        length={6}
        value={value}
        onChangeText={jest.fn()}
        onComplete={onComplete}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Code'), text);
  }

  it.each([
    ['the last typed digit', '48213', '482139'],
    ['a spaced code', '', '482 139'],
    ['Arabic-Indic digits', '', '٤٨٢١٣٩'],
    ['a pasted SMS', '', 'Valid for 10 minutes: 482139'],
    ['a code pasted after typed digits', '77', '77482139'],
    ['autofill over its own first digits', '48', '482139'],
  ])('completes with %s', async (_, value, text) => {
    await changeCode(value, text);
    expect(onComplete.mock.calls).toEqual([['482139']]);
  });

  it('does not truncate a longer number', async () => {
    await changeCode('', '08031234567');
    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe('PersonRow', () => {
  const person = {
    display_name: 'Ama Owusu',
    photo_url: null,
    rating_avg: 0,
    rating_count: 0,
    phone_verified: false,
  };

  afterEach(() => act(() => i18n.changeLanguage('en')));

  it('shows "New" for a person without ratings', async () => {
    await renderPart(<PersonRow person={person} />);
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it.each([true, false])('marks the phone as verified: %s', async (isVerified) => {
    await renderPart(<PersonRow person={{ ...person, phone_verified: isVerified }} />);
    expect(screen.queryByLabelText('Phone verified') !== null).toBe(isVerified);
  });

  it('formats the rating with a decimal comma in French', async () => {
    await i18n.changeLanguage('fr');
    await renderPart(<PersonRow person={{ ...person, rating_avg: 4.83, rating_count: 6 }} />);
    expect(screen.getByText('4,8')).toBeOnTheScreen();
  });
});

test('TextField announces its error', async () => {
  await renderPart(<TextField label="Name" error="Enter your name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name.');
});

test('SwitchRow toggles when its label is pressed', async () => {
  const onChange = jest.fn();
  await renderPart(<SwitchRow label="Women only" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByText('Women only'));
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('Stepper only decreases at its maximum', async () => {
  const onChange = jest.fn();
  await renderPart(<Stepper label="Seats" value={6} min={1} max={6} onChange={onChange} />);
  await pressButton('Increase Seats');
  await pressButton('Decrease Seats');
  expect(onChange.mock.calls).toEqual([[5]]);
});

test('ErrorBoundary renders its children again after a reset', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function UnstableChild() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderPart(
    <ErrorBoundary onReset={() => (shouldThrow = false)}>
      <UnstableChild />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  await pressButton('Go back');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
