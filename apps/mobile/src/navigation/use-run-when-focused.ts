import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

/**
 * Runs `callback` now if this screen is focused, or else when the screens above it are closed.
 * It never runs for a screen that was closed, nor for a tab that the driver has left.
 */
export function useRunWhenFocused(): (callback: () => unknown) => void {
  const navigation = use(NavigationContext);
  return (callback) => {
    if (!navigation || navigation.isFocused()) {
      callback();
    } else if (navigation.getState()?.type === 'stack') {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        callback();
      });
    }
  };
}
