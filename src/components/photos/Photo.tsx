import type { PhotoSize } from '@ayari/domain/photos/photoUrl';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { LocalPhoto } from '../../types/photos';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface PhotoProps {
  url: string | null;
  /** Displayed instead of `url`, so that the phone does not download what it has just uploaded. */
  localPhoto?: LocalPhoto | null;
  size?: PhotoSize;
  /** Accessible name. Without it the photo is decorative. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  placeholderIcon?: IconName;
  /** Shows a Retry button after a failure. Leave it off inside another button. */
  canRetry?: boolean;
  /** Must set the dimensions. */
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  url,
  localPhoto,
  size = 'thumbnail',
  label,
  resizeMode = 'cover',
  placeholderIcon = 'image-outline',
  canRetry = false,
  style,
}: PhotoProps) {
  const { t } = useTranslation(['photos', 'common']);
  const isOffline = useIsOffline();
  const remoteUri = usePhotoUri(url, size);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = localPhoto ? `data:image/jpeg;base64,${localPhoto.base64}` : remoteUri;
  const hasFailed = uri !== null && uri === failedUri;

  useEffect(() => {
    if (!isOffline) setFailedUri(null);
  }, [isOffline]);

  function renderPlaceholder() {
    if (hasFailed) return <Icon name="image-broken-variant" size={28} tone="muted" />;
    if (uri !== null && uri === loadedUri) return null;
    if (uri !== null && size === 'full')
      return <ActivityIndicator aria-hidden color={colors.accent} />;
    return <Icon name={placeholderIcon} size={28} tone="muted" />;
  }

  return (
    <View style={[styles.frame, style]}>
      {renderPlaceholder()}
      {hasFailed && canRetry && (
        <>
          <Text role="alert" tone="secondary" align="center">
            {t('loadFailed')}
          </Text>
          <Button
            compact
            variant="secondary"
            label={t('common:retry')}
            onPress={() => setFailedUri(null)}
          />
        </>
      )}
      {uri !== null && !hasFailed && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode={resizeMode}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
