import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { PaletteContext, useSchemePalette } from './theme';
import { radius, space } from './tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A short question over the screen. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  // Not the palette in use: a button on the sign may be what opened the sheet.
  const colors = useSchemePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <PaletteContext value={colors}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + space.xl }]}
          />
          <View
            style={[
              styles.sheet,
              {
                backgroundColor: colors.ground,
                borderColor: colors.rule,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton label="Fermer" icon={X} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sign,
    borderTopRightRadius: radius.sign,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
