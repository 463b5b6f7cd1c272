import { rideDraftSchema } from '@ayari/domain/rides/contract';
import type { Ride } from '@ayari/domain/rides/documents';
import { toRideDraft } from '@ayari/domain/rides/drafts';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { OfferForm } from '../../components/driving/offer/OfferForm';
import { toOfferValues } from '../../utils/offerValues';
import { useOfferSchema, type Offer } from '../../hooks/driving/useOfferSchema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';

export function EditedOffer({ ride, plate }: { ride: Ride; plate: string }) {
  const { t } = useTranslation('offer');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const command = useCommand('editRide');
  const form = useZodForm(useOfferSchema(), toOfferValues(toRideDraft(ride, plate)));
  const allowRemoval = useDiscardGuard(form.formState.isDirty);

  async function saveOffer(offer: Offer) {
    const result = await command.run({ ...rideDraftSchema.parse(offer), ride_id: ride.id });
    if (!result.ok) return;
    allowRemoval();
    showToast({ message: t('saved') });
    navigation.goBack();
  }

  return (
    <OfferForm
      form={form}
      title={t('titles.edit')}
      editedRide={ride}
      notice={ride.series_id !== null && <Callout icon="repeat" message={t('repeat.editNote')} />}
      command={command}
      onSubmit={saveOffer}
    />
  );
}
