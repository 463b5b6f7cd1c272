import { COORDINATE_SCALE, INTEGER_RADIX } from '@ayari/domain/towns/towns';
import type { SourceTown } from './sourceTowns';

/** One non-ASCII character would make Hermes store the whole table at two bytes a character. */
function escapeField(text: string): string {
  return text.replace(/[^ -~]|[%|]/gu, encodeURIComponent);
}

function encodeInteger(value: number): string {
  return Math.round(value).toString(INTEGER_RADIX);
}

function serializeRegion(town: SourceTown): string {
  return [town.country, escapeField(town.region), town.time_zone].join('|');
}

/** Returns the tables that domain/towns/towns.ts parses. */
export function serializeTowns(towns: SourceTown[]): { regions: string; towns: string } {
  const regionRows = [...new Set(towns.map(serializeRegion))];
  const townRows = towns.map((town) =>
    [
      town.id,
      encodeInteger(town.lat * COORDINATE_SCALE),
      encodeInteger(town.lng * COORDINATE_SCALE),
      escapeField(town.name),
      encodeInteger(regionRows.indexOf(serializeRegion(town))),
      encodeInteger(town.population),
      ...(town.city_id === town.id ? [] : [town.city_id]),
    ].join('|'),
  );
  return { regions: regionRows.join('\n'), towns: `\n${townRows.join('\n')}\n` };
}
