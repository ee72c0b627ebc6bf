import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back button from the screens beneath, unless given null. */
export function useBackButton(onPress: (() => void) | null) {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
