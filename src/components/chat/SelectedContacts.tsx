import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import type { Contact } from '../../types/chat';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ScrollRow } from '../common/ScrollRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface SelectedContactsProps {
  contacts: Contact[];
  onRemove: (id: string) => void;
}

/** Removable chips, with the latest choice first so that it is in view. */
export function SelectedContacts({ contacts, onRemove }: SelectedContactsProps) {
  const { t } = useTranslation('chat');
  return (
    <ScrollRow>
      {[...contacts].reverse().map(({ id, display_name, photo_url }) => (
        <Touchable
          key={id}
          label={t('people.deselect', { name: display_name })}
          onPress={() => onRemove(id)}
          style={styles.chip}
        >
          <Avatar name={display_name} photoUrl={photo_url} size={30} />
          <Text variant="captionStrong" numberOfLines={1}>
            {display_name}
          </Text>
          <Icon name="close" tone="secondary" size={16} />
        </Touchable>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
});
