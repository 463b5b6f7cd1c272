import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { Callout } from '../common/Callout';

export function StepFailure({ failure }: { failure: Failure | null }) {
  const { t } = useTranslation('auth');
  const getFailureText = useFailureText();
  if (!failure) return null;
  // The common text for a lost call promises a replay, which sign-in calls do not have.
  const message = failure.code === 'outcome_unknown' ? t('unreachable') : getFailureText(failure);
  return <Callout tone="danger" message={message} />;
}
