import type { ReactNode } from 'react';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Opposite the title: a link or a figure. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </Inline>
      <Stack>{children}</Stack>
    </Stack>
  );
}
