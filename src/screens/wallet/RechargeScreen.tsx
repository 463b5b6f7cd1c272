import { RECHARGE_KINDS } from '@ayari/domain/wallet/documents';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);

  /** The amount is the last field; the others fit on the first screenful. */
  function scrollToError(fieldNames: string[]) {
    if (fieldNames.every((name) => name === 'amount')) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  async function reviewOrder(order: RechargeOrder) {
    Keyboard.dismiss();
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
      scrollToError(['electricity']);
    }
  }

  function submitForm() {
    void recharge.form.handleSubmit(reviewOrder, (errors) => scrollToError(Object.keys(errors)))();
  }

  function finishReview(walletTxId: string | null) {
    setReview(null);
    if (walletTxId) navigation.replace('Receipt', { walletTxId });
  }

  return (
    <Screen
      title={t('recharge.title')}
      scrollRef={scrollRef}
      footer={
        <CommandButton
          command={lookUpMeter}
          label={t('common:continue')}
          disabled={!recharge.products.data?.length}
          onPress={submitForm}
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
