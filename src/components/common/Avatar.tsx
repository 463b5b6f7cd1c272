import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Empty for a deleted account. */
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** Replaces the initials, as for a group. */
  icon?: IconName;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Decorative: the caller displays `name` beside it. */
export function Avatar({ name, photoUrl = null, size = 44, icon }: AvatarProps) {
  const photoUri = usePhotoUri(photoUrl, 'thumbnail');
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {icon || name === '' ? (
        <Icon name={icon ?? 'account-outline'} tone="accent" size={size / 2} />
      ) : (
        <Text
          variant="captionStrong"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {photoUri !== null && <Image source={{ uri: photoUri }} style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentFaint,
  },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
});
