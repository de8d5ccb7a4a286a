import { atom, useAtom, useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';

const SHOWN_MS = 3_500;

const messageAtom = atom<string | null>(null);

/** Says in passing that something was done. What needs the driver's attention is a `Notice`. */
export const useToast = (): ((message: string) => void) => useSetAtom(messageAtom);

export function ToastHost(): ReactNode {
  const [message, setMessage] = useAtom(messageAtom);
  const style = { top: useSafeAreaInsets().top + space.sm, backgroundColor: useColors().ink };

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (message === null) return null;
  return (
    <View role="status" style={[styles.toast, style]}>
      <Text variant="label" color="ground" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    // Leaves the header's back and action buttons visible.
    left: size.control,
    right: size.control,
    padding: space.md,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
