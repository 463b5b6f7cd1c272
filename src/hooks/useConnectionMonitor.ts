import { SECOND_MS } from '@ayari/domain/time/durations';
import { useEffect } from 'react';
import { setBackendReachable, setHasNetwork } from '../redux/slices/connection';
import { selectUid } from '../redux/slices/session';
import { watchForeground } from '../services/appState';
import { restartBackendConnection, watchBackend, watchNetwork } from '../services/connection';
import { useIsOffline } from './useIsOffline';
import { useAppDispatch, useAppSelector } from './useStore';

/** A stream that is replaced within this time does not show the offline banner. */
const OUTAGE_DEBOUNCE_MS = 2 * SECOND_MS;
/** Firestore is silent until Auth has started, which takes up to a minute on a dead connection. */
const FIRST_ANSWER_TIMEOUT_MS = 10 * SECOND_MS;

export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const uid = useAppSelector(selectUid);
  const isOffline = useIsOffline();

  useEffect(() => {
    let hadNetwork = true;
    return watchNetwork((hasNetwork) => {
      if (hasNetwork !== hadNetwork) void restartBackendConnection();
      hadNetwork = hasNetwork;
      dispatch(setHasNetwork(hasNetwork));
    });
  }, [dispatch]);

  useEffect(() => {
    if (uid === null) return;
    const reportOutage = () => dispatch(setBackendReachable(false));
    let timeout = setTimeout(reportOutage, FIRST_ANSWER_TIMEOUT_MS);
    const reportReachability = (isReachable: boolean) => {
      clearTimeout(timeout);
      if (isReachable) dispatch(setBackendReachable(true));
      else timeout = setTimeout(reportOutage, OUTAGE_DEBOUNCE_MS);
    };
    const stopWatching = watchBackend(uid, reportReachability);
    return () => {
      stopWatching();
      reportReachability(true);
    };
  }, [dispatch, uid]);

  // The SDK's back-off of up to a minute is a timer, and timers stop in the background.
  useEffect(() => {
    if (!isOffline) return;
    return watchForeground(() => void restartBackendConnection());
  }, [isOffline]);
}
