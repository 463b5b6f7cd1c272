import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { CommandButton } from '../../components/common/CommandButton';
import { signInWithGoogle } from '../../services/auth';
import type { GoogleSignIn } from '../../types/setup';

export function GoogleButton({ useGoogleSignIn }: { useGoogleSignIn: () => GoogleSignIn }) {
  const { t } = useTranslation(['auth', 'common']);
  const { isReady, requestIdToken } = useGoogleSignIn();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function signIn() {
    setStatus('running');
    try {
      const idToken = await requestIdToken();
      if (idToken === null) setStatus('idle');
      else await signInWithGoogle(idToken);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && <Callout tone="danger" message={t('googleFailed')} />}
      <CommandButton
        hideOfflineReason
        variant="secondary"
        icon="google"
        label={status === 'failed' ? t('common:retry') : t('withGoogle')}
        command={{ isRunning: status === 'running', failure: null }}
        disabled={!isReady}
        onPress={signIn}
      />
    </>
  );
}
