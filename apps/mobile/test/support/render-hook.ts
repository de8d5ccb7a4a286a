import { QueryClientProvider } from '@tanstack/react-query';
import { createElement, useEffect } from 'react';
import { createRoot } from 'test-renderer';
import { expect, onTestFinished } from 'vitest';
import { createQueryClient } from '../../src/data/query-client';
import { ProfileContext } from '../../src/features/profile/use-profile';
import { WorkspaceContext } from '../../src/session/contexts';

/** Mounts `useHook` on a synced test phone. `current` is its result once its effects have run. */
export async function renderHook(phone, useHook) {
  const [profile] = await phone.records('profile');
  const queryClient = createQueryClient();
  const workspace = { session: phone.session, device: phone.device, queryClient };
  const root = createRoot();
  const rendered = { current: undefined, unmount: root.unmount };
  onTestFinished(rendered.unmount);

  function HookHost() {
    const result = useHook();
    useEffect(() => {
      rendered.current = result;
    });
    return null;
  }

  const withProfile = createElement(ProfileContext, { value: profile }, createElement(HookHost));
  const withWorkspace = createElement(WorkspaceContext, { value: workspace }, withProfile);
  root.render(createElement(QueryClientProvider, { client: queryClient }, withWorkspace));
  await expect.poll(() => rendered.current).toBeDefined();
  return rendered;
}
