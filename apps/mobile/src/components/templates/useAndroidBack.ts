import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, and while its screen has focus, Back calls `onBack` instead of leaving. */
export const useAndroidBack = (active: boolean, onBack: () => void) => {
  useFocusEffect(
    useCallback(() => {
      if (!active) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [active, onBack]),
  );
};
