import type { RideDraft } from '@ayari/domain/rides/contract';
import { toRepeatDraft, toReturnDraft } from '@ayari/domain/rides/drafts';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { OfferForm } from '../../components/driving/offer/OfferForm';
import { restrictWomenOnly, toOfferValues } from '../../utils/offerValues';
import { useOfferSchema } from '../../hooks/driving/useOfferSchema';
import { usePublishOffer } from '../../hooks/driving/usePublishOffer';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';

interface CopiedOfferProps {
  source: RideDraft;
  mode: 'again' | 'return';
}

/** A new offer that starts from an earlier ride. */
export function CopiedOffer({ source, mode }: CopiedOfferProps) {
  const { t } = useTranslation('offer');
  const user = useCurrentUser();
  const nowMs = useNow();
  const draft = mode === 'return' ? toReturnDraft(source, nowMs) : toRepeatDraft(source, nowMs);
  const form = useZodForm(useOfferSchema(), restrictWomenOnly(toOfferValues(draft), user));
  const allowRemoval = useDiscardGuard(form.formState.isDirty);
  const { command, publishOffer } = usePublishOffer(allowRemoval);
  return (
    <OfferForm
      form={form}
      title={t(`titles.${mode}`)}
      notice={<Callout message={t('copied')} />}
      command={command}
      onSubmit={publishOffer}
    />
  );
}
