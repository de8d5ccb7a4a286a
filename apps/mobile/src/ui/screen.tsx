import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Stack } from './layout';
import { Scroller } from './scroller';
import { Text } from './text';
import { useColors } from './theme';
import { size, space } from './tokens';
import { useAndroidBack } from './use-android-back';

const NARROWEST_TITLE = 104;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Opposite the title: icon buttons or a link. */
  actions?: ReactNode;
  /** Stays under the thumb, above the keyboard: the main action, and what it has to say. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scrolls?: boolean;
  /** For a step of a flow. A screen that was opened from another goes back to it by default. */
  onBack?(): void;
  children: ReactNode;
}

/** With large text it can outgrow its share of the screen. It then scrolls, its button in sight. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={[styles.footerFrame, { borderColor: useColors().rule }]}
      contentContainerStyle={styles.footer}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  scrolls = true,
  onBack,
  children,
}: ScreenProps): ReactNode {
  useAndroidBack(onBack);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTab = navigation?.getState()?.type === 'tab';
  const goBack = onBack ?? (isTab ? undefined : navigation?.goBack);
  const frame = {
    backgroundColor: colors.ground,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, goBack && styles.headerWithBack]}>
          {goBack && <IconButton label="Retour" icon={ArrowLeft} onPress={goBack} />}
          <Stack gap="none" grow minWidth={NARROWEST_TITLE}>
            <Text variant={goBack ? 'heading' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </View>
        {scrolls ? <Scroller>{children}</Scroller> : <View style={styles.fixed}>{children}</View>}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs, paddingRight: space.sm },
  fixed: { flex: 1, gap: space.sm, paddingHorizontal: space.lg },
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '55%', borderTopWidth: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
