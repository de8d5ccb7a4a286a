import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The navigator knows nothing of a screen's own steps: Android's back would leave them all. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      const isInFront = navigation?.isFocused() ?? true;
      if (isInFront) onBack();
      return isInFront;
    });
    return () => back.remove();
  }, [onBack, navigation]);
}
