import type { ComponentProps } from 'react';
import { MenuRow } from './MenuRow';

/** A row of an action sheet, which has no chevron. */
export function ActionRow(props: Omit<ComponentProps<typeof MenuRow>, 'right'>) {
  return <MenuRow {...props} right={false} />;
}
