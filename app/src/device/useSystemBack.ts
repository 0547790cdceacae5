import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a screen that has steps of its own, for as long as `goBack` is set. */
export function useSystemBack(goBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!goBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [goBack])
  );
}
