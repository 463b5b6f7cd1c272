import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { watchForeground } from './appState';
import { getFirebase } from './firebase';

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  const reportState = (state: NetworkState) => onChange(state.isConnected !== false);
  const refreshState = () => void getNetworkStateAsync().then(reportState);
  refreshState();
  const subscription = addNetworkStateListener(reportState);
  // Android reports no network to a background app under Data Saver or Doze, and expo-network
  // sends no event when that restriction ends.
  const stopWatchingForeground = watchForeground(refreshState);
  return () => {
    subscription.remove();
    stopWatchingForeground();
  };
}

/**
 * Detects a connection that carries no data. The SDK shares one target between this listener and
 * the app's own listener on the user, so it costs no read.
 */
export function watchBackend(uid: string, onChange: (isReachable: boolean) => void): () => void {
  return onSnapshot(
    doc(getFirebase().firestore, 'users', uid),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    () => onChange(true),
  );
}

/** Opens a new stream now, where the SDK would wait out a back-off or a dead connection. */
export async function restartBackendConnection(): Promise<void> {
  const { firestore } = getFirebase();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
