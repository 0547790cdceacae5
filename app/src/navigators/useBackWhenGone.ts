import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useScreens } from './routing';

/** Closes a screen whose record has been deleted, as soon as it would show. */
export function useBackWhenGone(record: object | undefined): void {
  const { goBack } = useScreens();
  useFocusEffect(
    useCallback(() => {
      if (!record) goBack();
    }, [record, goBack])
  );
}
