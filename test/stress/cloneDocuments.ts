import { decodeTimestamps, encodeTimestamps } from '@ayari/domain/timestamps';

import { getOrdersKey } from '../../dev/standIns/providerOrders';
import type { AuditedServer } from '../simulation/auditedServer';
import { PROVIDER_NAMES } from '../simulation/providerFaults';

/** Collections with generated ids. The ids of all other documents are derived from those. */
const ENTITY_PATH =
  /^(users|rides|bookings|cars|rentals|walletTx|topUps|recharges|withdrawals|photos)\//;
const DERIVED_PATH =
  /^(usage|balances|balanceChecks|rideManifests|carRecords|rentalPlates|routeAlerts)\//;

/** Copies the project's data and provider orders under new ids, much faster than handlers could. */
export async function cloneDocuments(server: AuditedServer, copyCount: number): Promise<void> {
  const { db, store } = server;
  const paths = [...new Set(server.writtenPaths)].filter(
    (path) => ENTITY_PATH.test(path) || DERIVED_PATH.test(path),
  );
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  const documents = snapshots.map((snapshot) => ({
    path: snapshot.ref.path,
    fields: decodeTimestamps(snapshot.data()!),
  }));
  const orderKeys = PROVIDER_NAMES.map(getOrdersKey);
  const ids = [
    ...paths.filter((path) => ENTITY_PATH.test(path)).map((path) => db.doc(path).id),
    ...orderKeys.flatMap((key) => store.read(key).map(({ reference }) => reference)),
  ];
  // Longest first, so that "user1" does not match inside "user12".
  const idPattern = new RegExp(ids.sort((a, b) => b.length - a.length).join('|'), 'g');

  function listCopies<Value>(value: Value): Value[] {
    const json = JSON.stringify(value);
    return Array.from({ length: copyCount }, (_, index) =>
      JSON.parse(json.replace(idPattern, `$&-${index}`)),
    );
  }

  for (const key of orderKeys)
    store.write(key, store.read(key).concat(listCopies(store.read(key)).flat()));
  const copies = listCopies(documents).flat();
  while (copies.length > 0) {
    const batch = db.batch();
    for (const { path, fields } of copies.splice(0, 500))
      batch.set(db.doc(path), encodeTimestamps(fields));
    await batch.commit();
  }
}
