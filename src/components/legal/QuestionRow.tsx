import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { PageSection } from '../../hooks/legal/usePageSections';
import { Icon } from '../common/Icon';
import { RowLabel } from '../common/RowLabel';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function QuestionRow({ title, body }: PageSection) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <RowLabel label={title} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Touchable>
      {isExpanded && (
        <Text tone="secondary" style={styles.answer}>
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  answer: { paddingBottom: spacing.lg },
});
