import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { OfferForm } from '../../components/driving/offer/OfferForm';
import { createBlankOffer, restrictWomenOnly } from '../../utils/offerValues';
import { useOfferSchema } from '../../hooks/driving/useOfferSchema';
import { usePublishOffer } from '../../hooks/driving/usePublishOffer';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useZodForm } from '../../hooks/useZodForm';
import { lastOfferedCar, offerDraft } from '../../redux/slices/driving';

/** A blank offer, or the one that was left unfinished. */
export function NewOffer() {
  const { t } = useTranslation(['offer', 'common']);
  const user = useCurrentUser();
  const confirm = useConfirm();
  const [lastCar] = useStoredValue(lastOfferedCar);
  const [draft, updateDraft] = useStoredValue(offerDraft);
  const [isRestored, setIsRestored] = useState(draft !== null);
  const blankValues = createBlankOffer(user, lastCar);
  const form = useZodForm(useOfferSchema(), restrictWomenOnly(draft ?? blankValues, user));
  useFormDraft(form, offerDraft);
  const clearDraft = () => void updateDraft(() => null);
  const { command, publishOffer } = usePublishOffer(clearDraft);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('draft.confirm'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    form.reset(blankValues);
    clearDraft();
    setIsRestored(false);
  }

  return (
    <OfferForm
      form={form}
      title={t('titles.new')}
      notice={
        isRestored && (
          <Callout
            message={t('draft.restored')}
            action={{ label: t('draft.discard'), onPress: discardDraft }}
          />
        )
      }
      command={command}
      onSubmit={publishOffer}
    />
  );
}
