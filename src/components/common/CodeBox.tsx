import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface CodeBoxProps {
  /** Displayed as given. A long code wraps at its spaces. */
  code: string;
  label?: string;
  hint?: string;
  /** Adds a button that copies `code` without its spaces. */
  copyable?: boolean;
}

const MAX_SHORT_CODE_LENGTH = 6;

export function CodeBox({ code, label, hint, copyable = false }: CodeBoxProps) {
  const { t } = useTranslation('common');
  const showToast = useToast();
  const isShort = code.length <= MAX_SHORT_CODE_LENGTH;

  async function copyCode() {
    const isCopied = await setStringAsync(code.replace(/\s/g, ''));
    showToast(isCopied ? { message: t('copied') } : { message: t('copyFailed'), tone: 'danger' });
  }

  return (
    <Card variant="emphasis" style={styles.card}>
      {label ? (
        <Text variant="overline" tone="secondary" align="center">
          {label}
        </Text>
      ) : null}
      <Text
        selectable
        variant={isShort ? 'display' : 'title'}
        tone="accent"
        align="center"
        style={[styles.code, isShort && styles.shortCode]}
      >
        {code}
      </Text>
      {hint ? (
        <Text variant="caption" tone="secondary" align="center">
          {hint}
        </Text>
      ) : null}
      {copyable && (
        <Button
          compact
          variant="secondary"
          icon="content-copy"
          label={t('copy')}
          onPress={copyCode}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { maxWidth: '100%', letterSpacing: 1, fontVariant: ['tabular-nums'] },
  // The padding balances the letter spacing that follows the last character.
  shortCode: { letterSpacing: 10, paddingLeft: 10 },
});
