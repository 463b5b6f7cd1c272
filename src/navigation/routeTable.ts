import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { SessionStage } from '../hooks/useSession';
import type { ScreenProps, StackParams, TabParams } from '../types/navigation';

export interface Route<Name extends keyof StackParams> {
  /** A getter, so that a screen's module is evaluated on first use and not at start. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The screen's URL. A parameter that is not a string needs a `parse` function. */
  link: string | PathConfig<TabParams>;
  /** The session stages in which the screen exists. The default is `active` alone. */
  stages?: readonly SessionStage[];
}

export type RouteTable<Params> = { [Name in keyof Params & keyof StackParams]: Route<Name> };

export const EVERY_STAGE = ['signed_out', 'setup', 'active', 'suspended'] as const;
