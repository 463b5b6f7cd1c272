import type { LocalServer } from '../localServer';
import type { SampleUsers } from './people';

/**
 * Creates one feature's sample data with `server.call`. A seeder may move `server.clock` into the
 * past to create history; the clock is reset before the next seeder runs.
 */
export type Seeder = (server: LocalServer, users: SampleUsers) => Promise<void>;
