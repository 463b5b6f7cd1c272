import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CallFailure } from './support/backend';
import {
  advanceTime,
  listStoredMessages,
  pressButton,
  renderRoom,
  sendText,
} from './support/chatRoom';
import { firestoreMock } from './support/firestoreMock';
import { getNavigation } from './support/navigationProbe';
import { setOnline } from './support/renderApp';

jest.mock('../../src/services/photos', () => ({
  pickPhotoUris: async () => ['file:///first.jpg', 'file:///second.jpg', 'file:///third.jpg'],
  shrinkPhoto: async (uri) => ({ base64: btoa(uri), width: 4, height: 3 }),
}));

const PHOTO_URL = `/photo/${'a'.repeat(32)}`;
const { runTransaction } = firestoreMock;

test('a message shows before the server answers, and is "not sent" after the timeout', async () => {
  await renderRoom();
  await advanceTime(5000);
  runTransaction.mockReturnValueOnce(new Promise(() => {}));
  await sendText('On my way');
  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
  await advanceTime(16_000);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('unsent messages survive a restart and arrive in order when the signal returns', async () => {
  const responses = { uploadPhoto: { url: PHOTO_URL } };
  await renderRoom({ responses });
  await setOnline(false);
  await sendText('First');
  await pressButton('Send a photo');
  await pressButton('Choose from gallery');
  await sendText('Last');
  screen.unmount();

  await renderRoom({ responses });
  expect(screen.getAllByText('Not sent')).toHaveLength(5);
  await setOnline(true);
  await advanceTime();
  const photo = { photo_url: PHOTO_URL };
  expect(listStoredMessages()).toMatchObject([
    { text: 'First' },
    photo,
    photo,
    photo,
    { text: 'Last' },
  ]);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a message whose acknowledgement was lost is stored and shown once', async () => {
  await renderRoom();
  const commitTransaction = runTransaction.getMockImplementation();
  runTransaction.mockImplementationOnce(async (...args) => {
    await commitTransaction?.(...args);
    throw Object.assign(new Error('Connection lost'), { code: 'unavailable' });
  });
  await sendText('Only once');
  await advanceTime(16_000);
  expect(listStoredMessages()).toHaveLength(1);
  expect(screen.getAllByText('Only once')).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a text does not overtake a photo whose upload failed', async () => {
  await renderRoom({ responses: { uploadPhoto: new CallFailure('outcome_unknown') } });
  await pressButton('Send a photo');
  await pressButton('Choose from gallery');
  await sendText('Did you get them?');
  expect(listStoredMessages()).toEqual([]);
  expect(screen.getAllByText('Not sent')).toHaveLength(4);
});

test('a refused message gives a neutral reason and is sent again only on Retry', async () => {
  await renderRoom();
  runTransaction.mockRejectedValueOnce({ code: 'permission-denied' });
  await sendText('Hello?');
  await advanceTime(16_000);
  expect(screen.getByText('That is not possible right now.')).toBeOnTheScreen();
  expect(listStoredMessages()).toEqual([]);
  await pressButton('Retry');
  expect(listStoredMessages()).toMatchObject([{ text: 'Hello?' }]);
});

test('a message to a group that the user was removed from leaves the outbox', async () => {
  await renderRoom();
  runTransaction.mockRejectedValueOnce({ code: 'permission-denied' });
  firestoreMock.getDocFromServer.mockRejectedValueOnce({ code: 'permission-denied' });
  await sendText('Hello?');
  expect(screen.queryByText('Hello?')).toBeNull();
});

test('a deleted unsent message is never sent', async () => {
  await renderRoom();
  await setOnline(false);
  await sendText('Never mind');
  await pressButton('Delete');
  await setOnline(true);
  expect(screen.queryByText('Never mind')).toBeNull();
  expect(listStoredMessages()).toEqual([]);
});

test('a full outbox disables the camera and names the limit', async () => {
  await renderRoom();
  await setOnline(false);
  for (let count = 0; count < 2; count += 1) {
    await pressButton('Send a photo');
    await pressButton('Choose from gallery');
  }
  expect(screen.getByText(/Up to 5 photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
});

test('an over-long text stays in the composer', async () => {
  await renderRoom();
  await sendText('a'.repeat(2001));
  expect(screen.getByText('Too long: 2001 of 2000 characters.')).toBeOnTheScreen();
  expect(listStoredMessages()).toEqual([]);
});

test('a draft survives a restart', async () => {
  await renderRoom();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thou');
  await advanceTime();
  screen.unmount();
  await renderRoom();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
});

test('a draft that is sent from a second screen of the room leaves the first', async () => {
  await renderRoom();
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
  act(() => getNavigation().dispatch(StackActions.push('ChatRoom', { conversationId: 'room' })));
  await pressButton('Send');
  await pressButton('Back');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
