import type { Profile } from '@ayari/domain/accounts/documents';
import { getCountryName } from '@ayari/domain/places/countries';
import { getLocalDate } from '@ayari/domain/time/zonedTime';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { Avatar } from '../common/Avatar';
import { Divider } from '../common/Divider';
import { FactChip } from '../common/FactChip';
import { HeroCard } from '../common/HeroCard';
import { RatingLabel } from '../common/RatingLabel';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

function TripCount({ label, count }: { label: string; count: number }) {
  return (
    <Stack accessible gap="none" align="center" style={styles.tripCount}>
      <Text variant="heading">{count}</Text>
      <Text variant="caption" tone="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function ProfileHero({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['profile', 'common']);
  const language = useLanguage();
  const { formatMonth } = useFormatters();
  const town = getTown(profile.home_town_id);
  const month = formatMonth(getLocalDate(profile.created_at, town.time_zone));
  return (
    <HeroCard>
      <Stack gap="sm" align="center">
        <Avatar name={profile.display_name} photoUrl={profile.photo_url} size={88} />
        <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.name}>
          {profile.display_name}
        </Text>
        <Row wrap justify="center">
          <RatingLabel average={profile.rating_avg} count={profile.rating_count} />
          {profile.phone_verified && (
            <FactChip icon="check-decagram" tone="success" label={t('common:phoneVerified')} />
          )}
        </Row>
        <Stack gap="none">
          <Text variant="caption" tone="secondary" align="center">
            {town.name}, {getCountryName(town.country, language)}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t('hero.memberSince', { month })}
          </Text>
        </Stack>
      </Stack>
      <Divider />
      <Row wrap align="flex-start">
        <TripCount label={t('hero.completed')} count={profile.trips_completed} />
        <TripCount label={t('hero.cancelled')} count={profile.trips_cancelled} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  tripCount: { flexGrow: 1, maxWidth: '100%' },
});
