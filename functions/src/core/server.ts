import { Refusal } from '@ayari/domain/errors';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Ports } from '../ports';

export interface Server {
  db: Firestore;
  auth: Pick<Auth, 'createCustomToken' | 'deleteUser'>;
  ports: Ports;
}

export function requirePort<Name extends keyof Ports>(
  server: Server,
  name: Name,
): NonNullable<Ports[Name]> {
  const port = server.ports[name];
  if (!port) throw new Refusal('provider_unavailable');
  return port;
}
