import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenMatch() {
  const navigation = useNavigation();
  return useCallback(
    (match) => navigation.navigate('MatchDetail', { matchId: match.id }),
    [navigation],
  );
}
