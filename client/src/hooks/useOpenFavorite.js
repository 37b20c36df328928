import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens Result from the saved data, with no lookup. */
export function useOpenFavorite() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, result }) => navigation.navigate('Result', { result, favoriteId: id }),
    [navigation],
  );
}
