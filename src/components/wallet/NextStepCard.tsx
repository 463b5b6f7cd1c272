import { isSecureCheckoutUrl } from '@ayari/domain/wallet/checkoutUrl';
import type { NextStep } from '@ayari/domain/wallet/documents';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { StatusCard } from '../common/StatusCard';

export function NextStepCard({ step }: { step: NextStep }) {
  const { t } = useTranslation('wallet');
  const isOffline = useIsOffline();
  const showToast = useToast();

  if (step.type === 'phone_prompt') {
    return (
      <StatusCard
        icon="cellphone-lock"
        tone="accent"
        title={t('topUp.promptTitle')}
        message={t('topUp.promptMessage')}
      />
    );
  }
  if (!isSecureCheckoutUrl(step.url))
    return <Callout tone="danger" message={t('topUp.unsafeCheckout')} />;

  const openCheckout = () =>
    openBrowserAsync(step.url).catch(() =>
      showToast({ message: t('topUp.checkoutFailed'), tone: 'danger' }),
    );
  return (
    <StatusCard
      icon="lock-outline"
      tone="accent"
      title={t('topUp.checkoutTitle')}
      message={t('topUp.checkoutMessage')}
    >
      <Button
        icon="open-in-new"
        label={t('topUp.openCheckout')}
        disabled={isOffline}
        onPress={openCheckout}
      />
    </StatusCard>
  );
}
