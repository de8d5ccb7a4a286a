import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as AtomsProvider } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './data/query-client';
import { Launch } from './navigation/launch';
import type { Ports } from './ports/ports';
import { PortsContext } from './session/contexts';
import { PaletteContext, useSchemePalette } from './ui/theme';

export function createApp(ports: Ports): ComponentType {
  const signedOutQueries = createQueryClient();

  return function App(): ReactNode {
    return (
      <PortsContext value={ports}>
        <AtomsProvider>
          <QueryClientProvider client={signedOutQueries}>
            <PaletteContext value={useSchemePalette()}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <Launch />
              </SafeAreaProvider>
            </PaletteContext>
          </QueryClientProvider>
        </AtomsProvider>
      </PortsContext>
    );
  };
}
