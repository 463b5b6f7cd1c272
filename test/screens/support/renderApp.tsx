import type { User } from '@ayari/domain/accounts/documents';
import { toProfile } from '@ayari/domain/accounts/profiles';
import type { Language } from '@ayari/domain/languages';
import { act, render } from '@testing-library/react-native';

import { createApp } from '../../../App';
import type { StackParams } from '../../../src/types/navigation';
import type { AppSetup } from '../../../src/types/setup';
import { START_MS } from '../../support/startTime';
import { buildUser } from '../../support/users';
import { backend, writeDocuments, type Responses } from './backend';
import { getNavigation } from './navigationProbe';

const CONFIG = {
  firebase: { apiKey: 'test', appId: 'test', authDomain: 'localhost', projectId: 'demo-test' },
  functionsUrl: 'http://localhost/functions',
  supportEmail: 'support@ayari.example',
};

interface RenderOptions {
  /** The signed-in user, or null when signed out. Defaults to `buildUser()`. */
  user?: User | null;
  /** Firestore documents, keyed by path. */
  documents?: Record<string, object | undefined>;
  responses?: Responses;
  language?: Language;
  setup?: Partial<AppSetup>;
}

/** Runs `change`, then the timers that Redux batches its notifications with. */
async function applyChange(change: () => void): Promise<void> {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the whole app under fake timers that start at `START_MS`. */
export async function renderApp(options: RenderOptions = {}): Promise<void> {
  const { language = 'en', documents = {}, responses = {}, setup } = options;
  const { user = buildUser({ language }) } = options;
  jest.useFakeTimers({ now: START_MS });
  backend.uid = user?.id ?? null;
  backend.responses = responses;
  backend.locales = [{ languageCode: language, languageTag: `${language}-NG`, regionCode: 'NG' }];
  if (user)
    writeDocuments({ [`users/${user.id}`]: user, [`profiles/${user.id}`]: toProfile(user) });
  writeDocuments(documents);

  const App = createApp({ config: CONFIG, ...setup });
  render(<App />);
  await applyChange(() => {});
}

/** Renders the app and navigates to one screen. */
export async function renderScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
  options?: RenderOptions,
): Promise<void> {
  await renderApp(options);
  await applyChange(() => getNavigation().navigate(name, params));
}

/** Changes documents under the app's listeners. `undefined` deletes one. */
export function setDocuments(documents: Record<string, object | undefined>): Promise<void> {
  return applyChange(() => writeDocuments(documents));
}

export function setOnline(isOnline: boolean): Promise<void> {
  return applyChange(() => {
    backend.isOnline = isOnline;
    backend.events.emit('network');
    backend.events.emit('documents');
  });
}

export function getCurrentRoute() {
  return getNavigation().getCurrentRoute();
}
