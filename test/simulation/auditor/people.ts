import { filterByStatus, hasOpenReport, listOperations, type Evidence } from './evidence';

/** A moderator's edit takes effect on other documents only once its trigger has run. */
function listPropagatedUsers({ state, unpropagatedUserIds }: Evidence) {
  return state.users.filter(({ id }) => !unpropagatedUserIds.has(id));
}

function listFutureOccupants({ state, nowMs }: Evidence) {
  const liveBookings = filterByStatus(state.bookings, 'requested', 'accepted');
  const rides = filterByStatus(state.rides, 'open', 'full').filter(
    (ride) => ride.depart_at > nowMs,
  );
  return rides.flatMap((ride) => {
    const bookings = liveBookings.filter((booking) => booking.ride_id === ride.id);
    const uids = [ride.driver_id, ...bookings.map((booking) => booking.passenger_id)];
    return uids.map((uid) => ({ ride, uid }));
  });
}

export function* checkWomenOnly(evidence: Evidence) {
  const otherUsers = listPropagatedUsers(evidence).filter(({ gender }) => gender !== 'female');
  for (const { ride, uid } of listFutureOccupants(evidence)) {
    if (ride.women_only && otherUsers.some(({ id }) => id === uid)) {
      yield `users/${uid} is not female, but is on the women-only rides/${ride.id}`;
    }
  }
}

export function* checkSuspensions(evidence: Evidence) {
  const users = listPropagatedUsers(evidence).filter(({ status }) => status !== 'active');
  const inactiveIds = new Set(users.map(({ id }) => id));
  for (const { ride, uid } of listFutureOccupants(evidence)) {
    if (inactiveIds.has(uid)) yield `users/${uid} is inactive, but is on rides/${ride.id}`;
  }
  for (const rental of filterByStatus(evidence.state.rentals, 'requested', 'approved')) {
    if (inactiveIds.has(rental.owner_id) || inactiveIds.has(rental.borrower_id)) {
      yield `rentals/${rental.id} is ${rental.status}, but has an inactive party`;
    }
  }
  for (const { id, owner_id, is_listed } of evidence.state.cars) {
    if (is_listed && inactiveIds.has(owner_id)) yield `cars/${id} is listed by an inactive owner`;
  }
}

/** A provider can move money after a deletion. Only a moderator can then resolve the balance. */
export function* checkDeletedAccounts({ state }: Evidence) {
  for (const user of filterByStatus(state.users, 'deleted')) {
    const operations = listOperations(state).filter(({ user_id }) => user_id === user.id);
    for (const { id, kind } of filterByStatus(operations, 'pending')) {
      yield `users/${user.id} is deleted, but ${kind} ${id} is pending`;
    }
    const hasMoney = state.balances.some(
      ({ user_id, amount }) => user_id === user.id && amount !== 0,
    );
    if (hasMoney && !operations.some(({ id }) => hasOpenReport(state, id))) {
      yield `users/${user.id} is deleted, and has a balance that no report mentions`;
    }
  }
}
