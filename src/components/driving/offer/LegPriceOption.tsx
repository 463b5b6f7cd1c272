import { getStop } from '@ayari/domain/rides/route';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useTranslation } from 'react-i18next';
import { listLegPriceTexts } from '../../../utils/offerValues';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { Text } from '../../common/Text';
import { AmountField } from '../../fields/AmountField';
import { OfferField } from './OfferField';
import { OptionCard } from './OptionCard';

export function LegPriceOption({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation('offer');
  const { values, townIds, setField } = useOfferFields();
  const hasLegs = values.stops.length > 2;
  if (isLocked && !values.isSoldByLeg) return null;
  return (
    <OptionCard
      icon="map-marker-path"
      label={t('legs.label')}
      description={t(hasLegs ? 'legs.description' : 'legs.needsStop')}
      value={values.isSoldByLeg}
      disabled={isLocked || !hasLegs}
      onChange={(isOn) => setField('isSoldByLeg', isOn)}
    >
      {townIds &&
        listLegPriceTexts(values).map((text, index) => {
          const label = formatRoute(getStop(townIds, index), getStop(townIds, index + 1));
          return (
            <OfferField
              key={`${index}_${label}`}
              name={`legPriceTexts.${index}`}
              render={(field) => (
                <AmountField {...field} label={label} currency={values.currency} value={text} />
              )}
            />
          );
        })}
      <Text variant="caption" tone="muted">
        {t('legs.hint')}
      </Text>
    </OptionCard>
  );
}
