import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from './tokens';

const ScrollToTopContext = createContext<((view: View | null) => void) | null>(null);

/** The part of a screen that scrolls. */
export function Scroller({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollToTop = useCallback((view: View | null) => {
    if (content.current)
      view?.measureLayout(content.current, (_, y) => frame.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollView ref={frame} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
      </View>
    </ScrollView>
  );
}

/**
 * A phone only keeps the focused input itself above the keyboard. While `isTyping`, the view that
 * is given this ref goes to the top of the screen, so that what unfolds beneath it is in sight too.
 */
export function useRoomBelow(isTyping: boolean): RefObject<View | null> {
  const scrollToTop = use(ScrollToTopContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isTyping) return;
    const makeRoom = (): void => scrollToTop?.(view.current);
    if (Keyboard.isVisible()) makeRoom();
    const opening = Keyboard.addListener('keyboardDidShow', makeRoom);
    return () => opening.remove();
  }, [isTyping, scrollToTop]);
  return view;
}

const styles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
