import type { ComponentProps } from 'react';
import { IconTile } from './IconTile';
import { useIsLargeText } from './useIsLargeText';

/** The tile that begins a row. It is omitted when large text needs its width. */
export function RowIcon(props: ComponentProps<typeof IconTile>) {
  return useIsLargeText() ? null : <IconTile {...props} />;
}
