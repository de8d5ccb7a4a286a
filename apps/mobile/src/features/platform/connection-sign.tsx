import { formatDay } from '@vtc/core/calendar/format-dates';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { routes } from '@vtc/core/contract/routes';
import type { Connection, VatReturns } from '@vtc/core/platform/connection';
import { type ReactNode, useState } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { Stack } from '../../ui/layout';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';
import { ReportingRhythm, VatReturnsChoice } from './reporting-rhythm';

function SettingsSheet({
  vatReturns,
  onClose,
}: {
  vatReturns: VatReturns;
  onClose(): void;
}): ReactNode {
  const change = useServerAction(routes.connectPlatform, (chosen: VatReturns) => ({
    body: { vatReturns: chosen },
  }));
  const stop = useServerAction(routes.disconnectPlatform, () => ({}), { onDone: onClose });
  return (
    <Sheet title="Réglages de la transmission" onClose={onClose}>
      <VatReturnsChoice value={vatReturns} onChange={change.run} />
      <Notice tone="muted">
        Si vous arrêtez, ce qui est déjà facturé ou encaissé sera quand même transmis. Vous devrez
        transmettre la suite vous-même.
      </Notice>
      <ProblemNotice problem={stop.problem ?? change.problem} />
      <GuardedButton
        variant="danger"
        label="Arrêter la transmission"
        isPending={stop.isPending}
        onPress={stop.run}
      />
    </Sheet>
  );
}

export function ConnectionSign({
  platformName,
  connectedAt,
  vatReturns,
}: Connection & { platformName: string }): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const since = formatDay(dayAt(connectedAt, useProfile().timeZone));
  return (
    <Sign>
      <Stack gap="none">
        <Text variant="heading">Transmission activée</Text>
        <Text>
          Par {platformName}, depuis le {since}
        </Text>
      </Stack>
      <ReportingRhythm vatReturns={vatReturns} />
      <Button label="Modifier ou arrêter" variant="secondary" onPress={() => setEditing(true)} />
      {isEditing && <SettingsSheet vatReturns={vatReturns} onClose={() => setEditing(false)} />}
    </Sign>
  );
}
