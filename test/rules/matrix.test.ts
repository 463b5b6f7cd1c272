import { readdirSync, readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ACCESS_TABLE } from './support/accessTable';
import { MATRIX_CASES } from './support/matrixCases';
import { READ_CASES } from './support/readCases';
import { loadRules } from './support/restClients';
import { createCaseRunner } from './support/ruleCase';
import { WRITE_CASES } from './support/writeCases';

const rules = readFileSync('firestore.rules', 'utf8');
const { projectId, runCase, closeProject } = createCaseRunner();

beforeAll(() => loadRules(projectId, rules));
afterAll(closeProject);

/** The keys of the `Collections` type and of its parts, which do not exist at run time. */
function listDomainCollections(): string[] {
  return readdirSync('domain', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(documents|collections)\.ts$/.test(path))
    .flatMap(
      (path) =>
        readFileSync(`domain/${path}`, 'utf8').match(/^export \w+ \w*Collections\b[^}]+/gm) ?? [],
    )
    .flatMap((declaration) => declaration.match(/\w+(?=: )/g) ?? []);
}

describe('the access table', () => {
  test('has every collection of the domain', () => {
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual([...listDomainCollections(), 'towns'].sort());
  });

  test('has every collection that the rules match', () => {
    const matchedNames = rules.match(/(?<=match \/)[^/ ]+/g);
    expect(matchedNames?.filter((name) => !(name in ACCESS_TABLE))).toEqual(['databases']);
  });
});

for (const ruleCase of [...MATRIX_CASES, ...READ_CASES, ...WRITE_CASES]) {
  const { collectionName, title, isAllowed } = ruleCase;
  test(`${collectionName}: ${title} is ${isAllowed ? 'allowed' : 'refused'}`, async () => {
    expect(await runCase(ruleCase)).toBe(isAllowed);
  });
}
