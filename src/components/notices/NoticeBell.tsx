import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLatestNotice } from '../../hooks/notices/useLatestNotice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../common/IconButton';
import { UnreadDot } from './UnreadDot';

/** Opening the inbox marks the newest notice as read, so that one document decides the dot. */
export function NoticeBell() {
  const { t } = useTranslation('notices');
  const navigation = useAppNavigation();
  const latestNotice = useLatestNotice();
  const hasUnread = latestNotice?.is_read === false;
  return (
    <View>
      <IconButton
        icon={hasUnread ? 'bell-ring' : 'bell-outline'}
        label={t(hasUnread ? 'bellUnread' : 'title')}
        onPress={() => navigation.navigate('Notices')}
      />
      {hasUnread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs, pointerEvents: 'none' },
});
