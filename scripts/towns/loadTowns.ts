import { listTowns } from '@ayari/domain/towns/towns';
import { Firestore } from 'firebase-admin/firestore';

import { runScript } from '../local/runScript';
import { storeTowns } from './storeTowns';

void runScript(async () => {
  const [projectId] = process.argv.slice(2);
  if (!projectId) throw new Error('Usage: npm run towns:load -- <project id>');
  const towns = listTowns();
  await storeTowns(new Firestore({ projectId }), towns);
  console.log(`Wrote ${towns.length} towns to ${projectId}.`);
});
