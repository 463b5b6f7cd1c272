import { readFileSync } from 'node:fs';

import { afterAll, expect, test } from 'vitest';

import { MATRIX_CASES } from '../rules/support/matrixCases';
import { READ_CASES } from '../rules/support/readCases';
import { loadRules } from '../rules/support/restClients';
import { createCaseRunner, type RuleCase } from '../rules/support/ruleCase';
import { listRuleMutants } from '../rules/support/ruleMutants';
import { WRITE_CASES } from '../rules/support/writeCases';

const REFUSED_CASES = [...WRITE_CASES, ...READ_CASES, ...MATRIX_CASES].filter(
  ({ isAllowed }) => !isAllowed,
);

const rules = readFileSync('firestore.rules', 'utf8');
const { projectId, runCase, closeProject } = createCaseRunner();

afterAll(closeProject);

/** Stops at the first failure, and so starts with the cases of `firstCollectionName`. */
async function findFailingCase(firstCollectionName?: string): Promise<RuleCase | undefined> {
  const likelyCases = REFUSED_CASES.filter(
    ({ collectionName }) => collectionName === firstCollectionName,
  );
  for (const ruleCase of new Set([...likelyCases, ...REFUSED_CASES])) {
    if (await runCase(ruleCase)) return ruleCase;
  }
}

test('no case fails with the real rules', { timeout: 300_000 }, async () => {
  await loadRules(projectId, rules);
  expect(await findFailingCase()).toBeUndefined();
});

for (const mutant of listRuleMutants(rules)) {
  test(`a case fails with ${mutant.title}`, async ({ annotate }) => {
    await loadRules(projectId, mutant.rules);
    const failingCase = await findFailingCase(mutant.blockName);
    expect(failingCase).toBeDefined();
    await annotate(`${failingCase?.collectionName}: ${failingCase?.title}`);
  });
}
