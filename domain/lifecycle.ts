/** One row of a lifecycle table: who may raise an event, in which statuses, and its result. */
export interface Transition<Status extends string, Role extends string> {
  by: readonly Role[];
  from: readonly Status[];
  to: Status;
}

export function canTransition<Status extends string, Role extends string>(
  transition: Transition<Status, Role>,
  status: Status,
  role: Role,
): boolean {
  return transition.from.includes(status) && transition.by.includes(role);
}
