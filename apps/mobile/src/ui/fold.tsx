import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface FoldProps {
  title: string;
  startsOpen?: boolean;
  /** Keeps it open, as when a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** What most uses do without. */
export function Fold({
  title,
  startsOpen = false,
  mustShow = false,
  children,
}: FoldProps): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <Stack gap="sm">
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Inline spread>
          <Text variant="strong" color="accent">
            {title}
          </Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
        </Inline>
      </Touchable>
      {isOpen && <Stack gap="lg">{children}</Stack>}
    </Stack>
  );
}
