import { RECHARGE_KINDS } from '@ayari/domain/wallet/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { RechargeFields } from '../../components/wallet/RechargeFields';
import { RechargeSheet, type RechargeReview } from '../../components/wallet/RechargeSheet';
import { useCommand } from '../../hooks/useCommand';
import { useFailureText } from '../../hooks/useFailureText';
import { useRechargeForm, type RechargeOrder } from '../../hooks/wallet/useRechargeForm';
import type { ScreenProps } from '../../types/navigation';

export function RechargeScreen({ navigation }: ScreenProps<'Recharge'>) {
  const { t } = useTranslation(['wallet', 'common']);
  const getFailureText = useFailureText();
  const recharge = useRechargeForm();
  const lookUpMeter = useCommand('lookUpMeter');
  const [review, setReview] = useState<RechargeReview | null>(null);

  async function reviewOrder(order: RechargeOrder) {
    const { product, country, target } = order;
    if (product.kind === 'airtime') {
      setReview({ ...order, customerName: null });
      return;
    }
    const result = await lookUpMeter.run({ country, provider_code: product.code, target });
    if (result.ok) {
      setReview({ ...order, customerName: result.output.customer_name });
    } else if (result.failure.code === 'unknown_meter') {
      lookUpMeter.clearFailure();
      recharge.form.setError('electricity', { message: getFailureText(result.failure) });
    }
  }

  function finishReview(walletTxId: string | null) {
    setReview(null);
    if (walletTxId) navigation.replace('Receipt', { walletTxId });
  }

  return (
    <Screen
      title={t('recharge.title')}
      footer={
        <CommandButton
          command={lookUpMeter}
          label={t('common:continue')}
          disabled={!recharge.products.data?.length}
          onPress={recharge.form.handleSubmit(reviewOrder)}
        />
      }
    >
      <SegmentedTabs
        options={RECHARGE_KINDS.map((kind) => ({ value: kind, label: t(`recharge.${kind}`) }))}
        value={recharge.kind}
        onChange={recharge.selectKind}
      />
      <RechargeFields recharge={recharge} />
      {review && <RechargeSheet review={review} onFinish={finishReview} />}
    </Screen>
  );
}
