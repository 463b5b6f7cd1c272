import { LIMITS } from '@ayari/domain/limits';
import { getStop } from '@ayari/domain/rides/route';
import { buildItinerary, setStopTime } from '@ayari/domain/rides/schedule';
import { getStopDate } from '@ayari/domain/rides/search';
import { dateSchema, timeSchema } from '@ayari/domain/time/calendar';
import { getLocalTime } from '@ayari/domain/time/zonedTime';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { Card } from '../../common/Card';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { TextField } from '../../common/TextField';
import { TimeField } from '../../fields/TimeField';
import { OfferField } from './OfferField';

/** The time and the meeting point of each stop. It requires both ends of the route. */
export function StopFields({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation(['offer', 'common']);
  const { formatDate } = useFormatters();
  const { values, setField } = useOfferFields();
  const hasDeparture =
    dateSchema.safeParse(values.date).success && timeSchema.safeParse(values.time).success;
  const itinerary = hasDeparture ? buildItinerary(values) : [];

  function changeTime(index: number, time: string) {
    if (timeSchema.safeParse(time).success) setField('stops', setStopTime(values, index, time));
  }

  function renderTimeField(index: number) {
    const stop = itinerary[index];
    if (!stop || index === 0 || isLocked) return null;
    const town = getTown(stop.town_id);
    const isEstimate = getStop(values.stops, index).offset_minutes === null;
    const day = formatDate(getStopDate(stop));
    return (
      <OfferField
        name={`stops.${index}.offset_minutes`}
        render={({ error }) => (
          <TimeField
            label={t('stops.time', { town: town.name })}
            value={getLocalTime(stop.stop_at, town.time_zone)}
            hint={isEstimate ? t('stops.estimate', { day }) : day}
            error={error}
            onChange={(time) => changeTime(index, time)}
          />
        )}
      />
    );
  }

  return (
    <Section title={t(isLocked ? 'stops.lockedTitle' : 'stops.title')}>
      {!hasDeparture && (
        <Text variant="caption" tone="secondary">
          {t('stops.needsDeparture')}
        </Text>
      )}
      {values.stops.map(({ town_id }, index) => (
        <Card key={`${index}_${town_id}`} variant="quiet">
          {renderTimeField(index)}
          <OfferField
            name={`stops.${index}.meeting_point`}
            render={({ onChange, ...field }) => (
              <TextField
                {...field}
                label={t(
                  index === values.stops.length - 1 ? 'stops.dropOffPoint' : 'stops.meetingPoint',
                  { town: getTown(town_id).name },
                )}
                placeholder={t('common:optional')}
                characterLimit={LIMITS.meetingPointLength}
                onChangeText={onChange}
              />
            )}
          />
        </Card>
      ))}
    </Section>
  );
}
