import type { ChatTrip } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Pill } from '../common/Pill';

interface QuickRepliesProps {
  tripKind: ChatTrip['kind'];
  onSelect: (text: string) => void;
}

const REPLY_KEYS = {
  booking: ['onMyWay', 'arrived', 'whereAreYou', 'late', 'whereToMeet', 'thanks'],
  rental: ['whereToMeet', 'whenToMeet', 'onMyWay', 'late', 'thanks'],
} as const;

export function QuickReplies({ tripKind, onSelect }: QuickRepliesProps) {
  const { t } = useTranslation('chat');
  const replies = REPLY_KEYS[tripKind].map((key) => t(`quickReplies.${key}`));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {replies.map((reply) => (
        <Pill key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
