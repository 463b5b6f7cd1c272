import type { PushPayload } from './documents';

/** The phone is handed the `register` half and the server the `notify` half. */
export interface PushNotifier {
  /** Subscribes this device to the user's pushes, and returns the function that unsubscribes it. */
  register(userId: string, onPush: (payload: PushPayload) => void): () => void;
  notify(userId: string, payload: PushPayload): Promise<void>;
}
