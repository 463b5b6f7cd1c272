import { LIMITS } from '@ayari/domain/limits';
import { getRoutePriceId } from '@ayari/domain/rides/pricing';
import { getStop } from '@ayari/domain/rides/route';
import { useTranslation } from 'react-i18next';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { useRoutePrice } from '../../../hooks/driving/useRoutePrice';
import { useFormatters } from '../../../hooks/useFormatters';
import { MenuGroup } from '../../common/MenuGroup';
import { Stepper } from '../../common/Stepper';
import { AmountField } from '../../fields/AmountField';
import { OfferField } from './OfferField';

export function SeatFields({ takenSeatCount }: { takenSeatCount: number }) {
  const { t } = useTranslation('offer');
  const { formatAmount } = useFormatters();
  const { values, townIds } = useOfferFields();
  const { currency } = values;
  const routePriceId =
    townIds && getRoutePriceId(getStop(townIds, 0), getStop(townIds, -1), currency);
  const routePrice = useRoutePrice(routePriceId).data;

  function getPriceHint() {
    if (takenSeatCount > 0) return t('price.newBookings');
    if (!routePrice) return t('price.hint');
    return t('price.typical', { amount: formatAmount(routePrice.typical_price, currency) });
  }

  return (
    <>
      <MenuGroup>
        <OfferField
          name="seats_total"
          render={(field) => (
            <Stepper
              {...field}
              icon="seat-passenger"
              label={t('seats')}
              description={
                takenSeatCount > 0 ? t('seatsTaken', { count: takenSeatCount }) : undefined
              }
              min={Math.max(1, takenSeatCount)}
              max={LIMITS.rideSeats}
            />
          )}
        />
      </MenuGroup>
      <OfferField
        name="priceText"
        render={(field) => (
          <AmountField
            {...field}
            label={t('price.label')}
            currency={currency}
            hint={getPriceHint()}
          />
        )}
      />
    </>
  );
}
