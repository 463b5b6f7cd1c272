import { createHash } from 'node:crypto';

/** A deterministic sequence of choices, so that a command is fully described by its seed. */
export function createRandom(seed: number) {
  let drawCount = 0;

  /** Both bounds are included. */
  function pickInteger(min: number, max: number): number {
    drawCount += 1;
    const value = createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE();
    return min + (value % (max - min + 1));
  }

  return {
    pickInteger,
    pickBoolean: (truePercent = 50) => pickInteger(1, 100) <= truePercent,
    pickValue: <const Value>(...values: Value[]) => values[pickInteger(0, values.length - 1)]!,
    /** `undefined` if `items` is empty. */
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)],
  };
}

export type Random = ReturnType<typeof createRandom>;
