import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { isTransientFailure } from '../../utils/isTransientFailure';
import { CommandButton } from '../common/CommandButton';
import { StepFailure } from './StepFailure';

interface StepButtonProps {
  label: string;
  isRunning: boolean;
  failure: Failure | null;
  onPress: () => void;
}

export function StepButton({ label, isRunning, failure, onPress }: StepButtonProps) {
  const { t } = useTranslation('common');
  return (
    <>
      <StepFailure failure={failure} />
      <CommandButton
        command={{ isRunning, failure: null }}
        label={isTransientFailure(failure) ? t('retry') : label}
        onPress={onPress}
      />
    </>
  );
}
