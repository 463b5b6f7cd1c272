import { findTown } from '@ayari/domain/towns/towns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Contact } from '../../types/chat';
import { Avatar } from '../common/Avatar';
import { PersonRow } from '../common/PersonRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface ContactRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'onPress'
> {
  contact: Contact;
  /** Replaces the home town. */
  note?: string;
  right: ReactNode;
}

export function ContactRow({ contact, note, right, ...touchableProps }: ContactRowProps) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Stack fill>
        {'home_town_id' in contact ? (
          <PersonRow person={contact} subtitle={note ?? findTown(contact.home_town_id)?.name} />
        ) : (
          <Row>
            <Avatar name={contact.display_name} photoUrl={contact.photo_url} size={48} />
            <Stack fill gap="none">
              <Text variant="bodyStrong" numberOfLines={2}>
                {contact.display_name}
              </Text>
              {note ? (
                <Text variant="caption" tone="secondary">
                  {note}
                </Text>
              ) : null}
            </Stack>
          </Row>
        )}
      </Stack>
      {right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
