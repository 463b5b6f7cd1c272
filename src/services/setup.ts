import type { AppSetup } from '../types/setup';

let currentSetup: AppSetup | undefined;

export function installSetup(setup: AppSetup): void {
  currentSetup = setup;
}

export function getSetup(): AppSetup {
  if (!currentSetup) throw new Error('installSetup must run before any service is used');
  return currentSetup;
}

export function getNowMs(): number {
  return (getSetup().clock ?? Date).now();
}
