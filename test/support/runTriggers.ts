import type { Server } from '../../functions/src/core/server';
import { TRIGGERS } from '../../functions/src/triggers';

/** `before` is absent for a creation, and `after` for a deletion. */
export interface Change {
  before?: { id: string };
  after?: { id: string };
}

/** Delivers `change` to every trigger whose pattern matches the document `path`. */
export async function runTriggers(server: Server, path: string, { before, after }: Change) {
  for (const trigger of Object.values(TRIGGERS)) {
    const pattern = trigger.document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(path);
    if (match) await trigger.handle(server, { params: { ...match.groups }, before, after });
  }
}
