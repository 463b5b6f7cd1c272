import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildNameIndex } from './buildNameIndex';
import { buildOutlines } from './buildOutlines';
import { MAIN_ROADS } from './mainRoads';
import { applyCorrections, assignSuburbs } from './refineTowns';
import { resolveRoad } from './resolveRoad';
import { serializeTowns } from './serializeTowns';
import { mergeTowns, readDetailedTowns, readRecentTowns, type MintedTown } from './sourceTowns';
import { buildZoneOffsets } from './zoneOffsets';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MINTED_TOWNS_PATH = 'scripts/towns/mintedTowns.generated.json';

function writeJson(relativePath: string, value: unknown): void {
  writeFileSync(path.join(ROOT_DIRECTORY, relativePath), `${JSON.stringify(value)}\n`);
}

const previousMintedTowns = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, MINTED_TOWNS_PATH), 'utf8'),
) as MintedTown[];
const merged = mergeTowns(readDetailedTowns(), readRecentTowns(), previousMintedTowns);
const towns = assignSuburbs(applyCorrections(merged.towns));
const townIndexesByRoad = MAIN_ROADS.map((road) =>
  resolveRoad(road, towns).map((city) => towns.findIndex(({ id }) => id === city.id)),
);
const timeZones = ['UTC', ...towns.map((town) => town.time_zone)];

writeJson(MINTED_TOWNS_PATH, merged.mintedTowns);
writeJson('domain/towns/towns.generated.json', serializeTowns(towns));
writeJson('domain/towns/nameIndex.generated.json', buildNameIndex(towns));
writeJson('domain/towns/mainRoads.generated.json', townIndexesByRoad);
writeJson('domain/towns/outlines.generated.json', buildOutlines(towns));
writeJson('domain/time/zoneOffsets.generated.json', buildZoneOffsets(timeZones));
console.log(`Wrote ${towns.length} towns, ${merged.mintedTowns.length} of them with minted ids.`);
