import { LoadableFallback } from '../../components/common/LoadableFallback';
import { Screen } from '../../components/common/Screen';
import { useSession } from '../../hooks/useSession';

/** Shown between sign-in and the first read of the user's document. */
export function SessionLoadingScreen() {
  return (
    <Screen header="none">
      <LoadableFallback loadable={useSession().user} />
    </Screen>
  );
}
