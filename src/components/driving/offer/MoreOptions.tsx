import { listRideCurrencies } from '@ayari/domain/rides/route';
import { useTranslation } from 'react-i18next';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { ChoicePills } from '../../common/ChoicePills';
import { LegPriceOption } from './LegPriceOption';
import { OptionCard } from './OptionCard';
import { RepeatOption } from './RepeatOption';
import { StopFields } from './StopFields';

export function MoreOptions({
  isLocked,
  isRepeatable,
}: {
  isLocked: boolean;
  isRepeatable: boolean;
}) {
  const { t } = useTranslation('offer');
  const { values, townIds, setField } = useOfferFields();
  const currencies = townIds ? listRideCurrencies(townIds) : [];
  return (
    <>
      {!isLocked && currencies.length > 1 && (
        <ChoicePills
          label={t('currency.label')}
          hint={t('currency.hint')}
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
          value={values.currency}
          onChange={(currency) => setField('currency', currency)}
        />
      )}
      {!isLocked && (
        <OptionCard
          icon="flash"
          label={t('instant.label')}
          description={t('instant.description')}
          value={values.instant_booking}
          onChange={(isOn) => setField('instant_booking', isOn)}
        />
      )}
      <LegPriceOption isLocked={isLocked} />
      {isRepeatable && <RepeatOption />}
      {townIds && <StopFields isLocked={isLocked} />}
    </>
  );
}
