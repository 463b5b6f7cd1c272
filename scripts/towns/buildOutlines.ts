import { readFileSync } from 'node:fs';
import type { Point } from '@ayari/domain/towns/geography';
import { DELTA_LETTERS, OUTLINE_SCALE, ZERO_DELTA_INDEX } from '@ayari/domain/towns/outlines';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { getBounds, isPointInPolygon } from 'geolib';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type WorldAtlas = Topology<{ countries: GeometryCollection }>;

function toPoint([lng = 0, lat = 0]: Position): Point {
  return { lat, lng };
}

function listOuterRings(geometry: Polygon | MultiPolygon): Point[][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([outerRing = []]) => outerRing.map(toPoint));
}

function encodeDelta(degrees: number, previousDegrees = 0): string {
  const delta = Math.round(degrees * OUTLINE_SCALE) - Math.round(previousDegrees * OUTLINE_SCALE);
  return DELTA_LETTERS[delta + ZERO_DELTA_INDEX] ?? (delta < 0 ? `${delta}` : `+${delta}`);
}

function encodeRing(ring: Point[]): string {
  return ring
    .map(({ lat, lng }, index) => {
      const previous = ring[index - 1];
      return encodeDelta(lat, previous?.lat) + encodeDelta(lng, previous?.lng);
    })
    .join('');
}

function containsAnyTown(ring: Point[], towns: Point[]): boolean {
  const { minLat, maxLat, minLng, maxLng } = getBounds(ring);
  // A ring that crosses the antimeridian (Fiji) would seem to span Africa.
  if (maxLng - minLng > 180) return false;
  return towns
    .filter(({ lat, lng }) => lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng)
    .some((town) => isPointInPolygon(town, ring));
}

/** Returns the rings of each country that contains one of `towns`, for domain/towns/outlines.ts. */
export function buildOutlines(towns: Point[]): string[] {
  const atlasPath = require.resolve('world-atlas/countries-50m.json');
  const topology = JSON.parse(readFileSync(atlasPath, 'utf8')) as WorldAtlas;
  const countries = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return countries.features
    .map(({ geometry }) => listOuterRings(geometry))
    .filter((rings) => rings.some((ring) => containsAnyTown(ring, towns)))
    .flatMap((rings) => rings.map(encodeRing));
}
