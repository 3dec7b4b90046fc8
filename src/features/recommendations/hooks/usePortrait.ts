import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/services/useServices';

import { buildPortrait, type Portrait } from '../portrait/buildPortrait';

/** The tab stays mounted, so a write made on another screen rebuilds the portrait only on return. */
export function usePortrait(): UseQueryResult<Portrait> {
  const services = useServices();
  const isFocused = useIsFocused();
  return useDatabaseQuery(['portrait'], (database) => buildPortrait(database, services), {
    enabled: isFocused,
  });
}
