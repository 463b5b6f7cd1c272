import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import type { RowLabelProps } from '../common/RowLabel';

/** A menu row that opens `url` in another app. */
export function LinkRow({ url, ...labelProps }: RowLabelProps & { url: string }) {
  const { t } = useTranslation('legal');
  const showToast = useToast();

  function openUrl() {
    Linking.openURL(url).catch(() => showToast({ tone: 'warning', message: t('openFailed') }));
  }

  return (
    <MenuRow
      {...labelProps}
      right={<Icon name="open-in-new" tone="muted" size={18} />}
      onPress={openUrl}
    />
  );
}
