import { getTown } from './towns';

/** "Lagos → Benin City". */
export function formatRoute(fromTownId: string, toTownId: string): string {
  return `${getTown(fromTownId).name} → ${getTown(toTownId).name}`;
}
