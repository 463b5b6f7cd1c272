import type { Notice, NoticeTarget } from '@ayari/domain/notices/documents';
import { NOTICE_DEFINITIONS } from '@ayari/domain/notices/kinds';
import { renderNotice } from '@ayari/domain/notices/renderNotice';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowIcon } from '../common/RowIcon';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { UnreadDot } from './UnreadDot';

const TARGET_ICONS: Record<NoticeTarget['type'], IconName> = {
  ride: 'bell-ring-outline',
  offer: 'steering',
  booking: 'seat-passenger',
  rental: 'car-key',
  receipt: 'wallet-outline',
  conversation: 'chat-outline',
  profile: 'account-outline',
};

interface NoticeCardProps {
  notice: Notice;
  time: string;
  isNew: boolean;
  onPress: () => void;
}

export function NoticeCard({ notice, time, isNew, onPress }: NoticeCardProps) {
  const { t } = useTranslation('notices');
  const { title, body } = renderNotice(notice, useLanguage());
  const label = [isNew && t('unread'), title, time, body].filter(Boolean).join(', ');
  return (
    <Card variant={isNew ? 'emphasis' : 'quiet'} padding="md" label={label} onPress={onPress}>
      <Row align="flex-start">
        <RowIcon
          icon={TARGET_ICONS[notice.target.type]}
          tone={NOTICE_DEFINITIONS[notice.kind].tone}
        />
        <Stack fill gap="xxs">
          <Row wrap gap="none" style={styles.heading}>
            <Column minWidth={115}>
              <Text variant="bodyStrong">{title}</Text>
            </Column>
            <Text variant="caption" tone="muted">
              {time}
            </Text>
            {isNew && <UnreadDot />}
          </Row>
          <Text variant="caption" tone="secondary">
            {body}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm },
});
