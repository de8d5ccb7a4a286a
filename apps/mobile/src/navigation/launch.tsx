import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { APP_NAME } from '@vtc/core/app-name';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { resumeAtom, workspaceAtom } from '../session/atoms';
import { usePorts, WorkspaceContext } from '../session/contexts';
import { Loaded } from '../ui/loaded';
import { FONTS } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { SignedIn } from './signed-in';

function SignedInOrOut(): ReactNode {
  const workspace = useAtomValue(workspaceAtom);
  if (!workspace) return <SignInScreen />;
  return (
    <WorkspaceContext key={workspace.session.driverId} value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <SignedIn />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

/** Opens what the phone already holds. Nothing here waits for the network. */
export function Launch(): ReactNode {
  const ports = usePorts();
  const resume = useSetAtom(resumeAtom);
  const [hasFonts, fontFault] = useFonts(FONTS);
  const resumed = useQuery({
    queryKey: ['resume'],
    queryFn: () => resume(ports).then(() => true),
    staleTime: 'static',
  });

  if (resumed.isPending || !(hasFonts || fontFault)) return null;
  return (
    <>
      <Loaded query={resumed} screenTitle={APP_NAME}>
        {() => <SignedInOrOut />}
      </Loaded>
      <ToastHost />
      <StatusBar style="auto" />
    </>
  );
}
