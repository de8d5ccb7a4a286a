import { routes } from '@vtc/core/contract/routes';
import { subjectOf } from '@vtc/core/platform/subject';
import { canRetry, type Transmission } from '@vtc/core/platform/transmission';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { adviceFor, STATUS_BADGES } from './wording';

export function TransmissionDetail({ transmission }: { transmission: Transmission }): ReactNode {
  const { id, status, reason } = transmission;
  const retry = useServerAction(routes.retryTransmission, () => ({ params: { id } }));
  const advice = adviceFor(transmission);
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text variant="strong">{subjectOf(transmission)}</Text>
        <Badge {...STATUS_BADGES[status]} />
      </Inline>
      {reason && <Text>Motif : {reason}</Text>}
      {advice && (
        <Text variant="caption" color="muted">
          {advice}
        </Text>
      )}
      <ProblemNotice problem={retry.problem} />
      {canRetry(transmission) && (
        <Button
          label="Relancer l’envoi"
          variant="secondary"
          isPending={retry.isPending}
          onPress={retry.run}
        />
      )}
    </Stack>
  );
}
