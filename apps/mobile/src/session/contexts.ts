import { type Context, createContext, use } from 'react';
import invariant from 'tiny-invariant';
import type { Ports } from '../ports/ports';
import type { Workspace } from './workspace';

export const PortsContext = createContext<Ports | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  invariant(value, 'a provider is mounted above');
  return value;
}

export const usePorts = (): Ports => useProvided(PortsContext);
export const useWorkspace = (): Workspace => useProvided(WorkspaceContext);
