import type { BlockedPerson } from '@ayari/domain/safety/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBlockToggle } from '../../hooks/safety/useBlockToggle';
import { Button } from '../common/Button';
import { NamedRow } from './NamedRow';

export function BlockedPersonRow({ person }: { person: BlockedPerson }) {
  const { t } = useTranslation('safety');
  const name = person.name || t('deletedAccount');
  const { isRunning, toggleBlock } = useBlockToggle(person.id, name);
  return (
    <NamedRow
      name={name}
      action={
        <Button
          compact
          variant="secondary"
          label={t('unblock.action')}
          aria-label={t('unblock.label', { name })}
          loading={isRunning}
          onPress={toggleBlock}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%' },
});
