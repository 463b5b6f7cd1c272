import { filterByStatus, hasOpenReport, HOUR_MS, listOperations, type Evidence } from './evidence';

/** After a sweep, whatever is past its deadline has either moved on or reached a moderator. */
export function* checkDeadlines({ state, nowMs, isSwept }: Evidence) {
  if (!isSwept) return;
  const { bookings, rides, rentals } = state;
  const hasElapsed = (startMs: number, hours: number) => nowMs >= startMs + hours * HOUR_MS;
  const overdueDocuments = [
    ...filterByStatus(rides, 'open', 'full').filter((ride) => hasElapsed(ride.depart_at, 0)),
    ...filterByStatus(rides, 'departed').filter((ride) => hasElapsed(ride.depart_at, 48)),
    ...filterByStatus(bookings, 'requested').filter(
      ({ created_at, depart_at }) => hasElapsed(created_at, 12) || hasElapsed(depart_at, 0),
    ),
    ...filterByStatus(bookings, 'accepted').filter(({ depart_at }) => hasElapsed(depart_at, 48)),
    ...bookings.filter(
      ({ clearing_amount, clears_at }) => clearing_amount > 0 && hasElapsed(clears_at ?? 0, 0),
    ),
    ...filterByStatus(rentals, 'requested').filter(({ created_at }) => hasElapsed(created_at, 24)),
    // No simulated town is behind UTC, so a local date has ended when the UTC date has.
    ...filterByStatus(rentals, 'approved').filter(({ end_date }) =>
      hasElapsed(Date.parse(end_date), 24),
    ),
    ...filterByStatus(rentals, 'active').filter(({ end_date }) =>
      hasElapsed(Date.parse(end_date), 24 + 48 + 48),
    ),
    ...filterByStatus(listOperations(state), 'pending').filter(({ created_at }) =>
      hasElapsed(created_at, 24),
    ),
  ];
  for (const { id, status } of overdueDocuments) {
    if (!hasOpenReport(state, id)) yield `${id} is still ${status} after its deadline`;
  }
}

export function* checkTermination({ state, isFinal }: Evidence) {
  if (!isFinal) return;
  const unfinishedDocuments = [
    ...filterByStatus(state.rides, 'open', 'full', 'departed'),
    ...filterByStatus(state.bookings, 'requested', 'accepted'),
    ...state.bookings.filter((booking) => booking.held_amount + booking.clearing_amount > 0),
    ...filterByStatus(state.rentals, 'requested', 'approved', 'active'),
    ...filterByStatus(listOperations(state), 'pending'),
    ...state.moderatorActions.filter(({ status }) => status !== 'done' && status !== 'failed'),
  ];
  for (const { id, status } of unfinishedDocuments) yield `${id} (${status}) never finished`;
  for (const { id, holdings } of state.usage) {
    for (const kind of ['pending_requests', 'open_rides', 'women_only', 'alerts'] as const) {
      if (holdings[kind].length > 0) yield `usage/${id} still counts ${kind} [${holdings[kind]}]`;
    }
  }
}
