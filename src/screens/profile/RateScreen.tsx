import { LIMITS } from '@ayari/domain/limits';
import { ratingContract } from '@ayari/domain/ratings/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { StarInput } from '../../components/common/StarInput';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { FormField } from '../../components/forms/FormField';
import { ProfileFallback } from '../../components/profile/ProfileFallback';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../types/navigation';

const ratingSchema = ratingContract.rate.input.pick({ stars: true, comment: true });

/** The word for each number of stars, from one upwards. */
const STAR_LEVELS = ['bad', 'poor', 'fair', 'good', 'excellent'] as const;

export function RateScreen({ route, navigation }: ScreenProps<'Rate'>) {
  const { contextType, contextId, userId } = route.params;
  const { t } = useTranslation('profile');
  const showToast = useToast();
  const profile = useProfile(userId);
  const command = useCommand('rate');
  const { control, handleSubmit } = useZodForm(ratingSchema, { stars: 0, comment: '' });
  const [stars, comment] = useWatch({ control, name: ['stars', 'comment'] });
  const allowRemoval = useDiscardGuard(comment.trim() !== '');
  const title = t(contextType === 'rental' ? 'rate.titles.rental' : 'rate.titles.booking');
  const level = STAR_LEVELS[stars - 1];

  const submitRating = handleSubmit(async (fields) => {
    const result = await command.run({
      ...fields,
      context_type: contextType,
      context_id: contextId,
    });
    if (!result.ok) return;
    showToast({ message: t('rate.sent') });
    allowRemoval();
    navigation.goBack();
  });

  if (!profile.data) {
    return (
      <Screen title={title}>
        <ProfileFallback profile={profile} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      syncedAtMs={profile.syncedAtMs}
      footer={<CommandButton command={command} label={t('rate.submit')} onPress={submitRating} />}
    >
      <Card variant="quiet">
        <Stack align="center">
          <Avatar name={profile.data.display_name} photoUrl={profile.data.photo_url} size={72} />
        </Stack>
        <Text role="heading" aria-level={2} variant="section" align="center">
          {t('rate.question', { name: profile.data.display_name })}
        </Text>
        <FormField
          control={control}
          name="stars"
          render={({ error, ...field }) => (
            <StarInput
              {...field}
              hideLabel
              label={t('rate.stars')}
              error={error && t('rate.chooseStars')}
            />
          )}
        />
        <Text variant="bodyStrong" tone={level ? 'accent' : 'muted'} align="center">
          {t(`rate.levels.${level ?? 'none'}`)}
        </Text>
      </Card>
      <FormField
        control={control}
        name="comment"
        render={({ onChange, ...field }) => (
          <TextField
            {...field}
            multiline
            label={t('rate.comment')}
            placeholder={t('rate.commentPlaceholder')}
            hint={t('rate.note')}
            characterLimit={LIMITS.ratingCommentLength}
            onChangeText={onChange}
          />
        )}
      />
    </Screen>
  );
}
