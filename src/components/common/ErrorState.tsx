import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailureText } from '../../hooks/useFailureText';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  failure: Failure;
  onRetry?: () => void;
}

export function ErrorState({ failure, onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  const getFailureText = useFailureText();
  const message = getFailureText(failure);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailed')}
        message={message}
        action={
          onRetry && { label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
