import type { Ports } from '../src/context';
import type { Server } from '../src/server';
import type { DevState } from './dev-state';

export interface DevEnvironment {
  state: DevState;
  storageDir: string;
  /** Whether to use the real public services that need no key. */
  live: boolean;
  /** Tells the person at the terminal. Silent in tests. */
  announce(message: string): void;
}

/** Some of the server's ports as development has them, with the `/dev` routes that steer them. */
export interface DevService<Name extends keyof Ports> {
  ports: Pick<Ports, Name>;
  mountControls?(server: Server): void;
  /** A section of the page at `/dev`, as HTML. */
  pageSection?(): string;
  close?(): Promise<void>;
}
