import type { User } from '@ayari/domain/accounts/documents';
import type { CallableName, CallInput } from '@ayari/domain/contract';

import type { AuditedServer } from '../auditedServer';
import type { Random } from '../random';
import type { State } from '../replica';

/** How often a command aims at a document whose state should accept it. */
const ELIGIBLE_TARGET_PERCENT = 92;

export interface Context {
  server: AuditedServer;
  /** The state before the step, so the commands of one step act on equally stale data. */
  state: State;
  random: Random;
}

export interface Call<Name extends CallableName = CallableName> {
  uid: string | null;
  input: CallInput<Name>;
}

export interface CallGenerator<Name extends CallableName> {
  /** The relative frequency. */
  weight: number;
  /** Returns `undefined` if the state has no target for the callable. */
  buildCall(context: Context): Call<Name> | undefined | Promise<Call<Name> | undefined>;
}

export type CallGenerators<Contract> = {
  [Name in keyof Contract & CallableName]: CallGenerator<Name>;
};

/** Usually an eligible document, so that deep states are reached; otherwise any document. */
export function pickTarget<Item>(
  random: Random,
  items: Item[],
  isEligible: (item: Item) => boolean,
) {
  return random.pickItem(
    random.pickBoolean(ELIGIBLE_TARGET_PERCENT) ? items.filter(isEligible) : items,
  );
}

export function pickUser(
  { state, random }: Context,
  isEligible: (user: User) => boolean = () => true,
): User {
  const user = pickTarget(
    random,
    state.users,
    (user) => user.status === 'active' && isEligible(user),
  );
  return user ?? random.pickValue(...state.users);
}

export function getSpendableAmount({ state }: Context, uid: string, currency: string): number {
  const balance = state.balances.find(({ id }) => id === `${uid}_${currency}`);
  return balance ? balance.amount - balance.clearing_amount : 0;
}
