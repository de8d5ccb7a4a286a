import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { PaletteContext, useSchemePalette } from './theme';
import { radius, space, type Tone } from './tokens';
import { Touchable } from './touchable';

const ICONS = {
  muted: Info,
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  /** Its text. */
  children: ReactNode;
  /** What to do about it. */
  action?: { label: string; onPress(): void };
}

export function Notice({ tone = 'accent', children, action }: NoticeProps): ReactNode {
  // It has a background of its own, so it keeps its colours on the sign too.
  const colors = useSchemePalette();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <PaletteContext value={colors}>
        <Icon glyph={ICONS[tone]} color={tone} />
        <Stack gap="none" align="flex-start" grow>
          <Text variant="caption">{children}</Text>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="label" color={tone} style={styles.underlined}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Stack>
      </PaletteContext>
    </View>
  );
}

export function ProblemNotice({
  problem,
}: {
  problem: { detail: string } | null | undefined;
}): ReactNode {
  return problem && <Notice tone="danger">{problem.detail}</Notice>;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  action: { marginBottom: -space.md, marginTop: -space.xs, paddingVertical: space.md },
  underlined: { textDecorationLine: 'underline' },
});
