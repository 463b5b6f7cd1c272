import { AppState } from 'react-native';

/** Calls `onForeground` each time the app returns from the background. */
export function watchForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
