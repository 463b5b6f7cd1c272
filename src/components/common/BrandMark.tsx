import { Image } from 'react-native';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require.
const MARK_IMAGE = require('../../../assets/mark.png') as number;

/** Ayari's mark in its gold disc. Decorative. */
export function BrandMark({ size = 88 }: { size?: number }) {
  return <Image aria-hidden source={MARK_IMAGE} style={{ width: size, height: size }} />;
}
