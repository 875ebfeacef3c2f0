import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

/** The way to close the sheet. It closes by itself once what it is about has gone. */
export function useCloseSheet(isGone = false): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  useEffect(() => {
    if (isGone && isFocused) close();
  }, [isGone, isFocused, close]);
  return close;
}
