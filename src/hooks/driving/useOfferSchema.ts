import { LIMITS } from '@ayari/domain/limits';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import {
  recurrenceSchema,
  rideDraftSchema,
  stopDraftSchema,
  type Recurrence,
  type RideDraft,
} from '@ayari/domain/rides/contract';
import { listScheduleIssues, type DraftIssue } from '@ayari/domain/rides/drafts';
import type { Schedule } from '@ayari/domain/rides/schedule';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import type { OfferValues } from '../../types/offer';
import { useFailureText } from '../useFailureText';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';
import { listLegPriceTexts } from '../../utils/offerValues';

export type Offer = RideDraft & { repeat: Recurrence | null };

const valuesSchema = z.custom<OfferValues>();

const scheduleSchema = rideDraftSchema.pick({ date: true, time: true }).extend({
  stops: z.array(stopDraftSchema.extend({ town_id: z.string().min(1, 'town_required') })),
  repeat: recurrenceSchema.nullable(),
});

const detailsSchema = rideDraftSchema.omit({
  stops: true,
  date: true,
  time: true,
  price_per_seat: true,
  leg_prices: true,
});

function getIssuePath({ code, field }: DraftIssue, { stops }: Schedule) {
  if (field === 'repeat') return ['repeat', 'until_date'];
  if (field !== 'stops') return [field];
  return ['stops', stops.length - 1, code === 'stop_repeated' ? 'town_id' : 'offset_minutes'];
}

/** From typed values to an offer. The three parts fail separately, so every error shows at once. */
export function useOfferSchema(): z.ZodType<Offer, z.ZodTypeDef, OfferValues> {
  const { t } = useTranslation('fields');
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const nowMs = useNow();

  function checkSchedule(schedule: z.output<typeof scheduleSchema>, context: z.RefinementCtx) {
    for (const issue of listScheduleIssues(schedule, schedule.repeat, nowMs)) {
      context.addIssue({
        code: 'custom',
        path: getIssuePath(issue, schedule),
        message: getFailureText(issue),
      });
    }
    return schedule;
  }

  function parsePrices(values: OfferValues, context: z.RefinementCtx) {
    function parsePrice(text: string, path: (string | number)[]): number {
      const price = parseAmount(text, values.currency);
      if (price.ok && price.value <= LIMITS.seatPrice) return price.value;
      const max = formatAmount(LIMITS.seatPrice, values.currency);
      const message = price.ok ? t('validation.too_big', { max }) : price.code;
      context.addIssue({ code: 'custom', path, message });
      return z.NEVER;
    }
    return {
      price_per_seat: parsePrice(values.priceText, ['priceText']),
      leg_prices: values.isSoldByLeg
        ? listLegPriceTexts(values).map((text, index) => parsePrice(text, ['legPriceTexts', index]))
        : null,
    };
  }

  return valuesSchema
    .transform((values) => ({ ...values, repeat: values.isRepeated ? values.repeat : null }))
    .pipe(scheduleSchema)
    .transform(checkSchedule)
    .and(valuesSchema.transform(parsePrices))
    .and(valuesSchema.pipe(detailsSchema));
}
