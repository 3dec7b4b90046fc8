import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/Camera';
import { useServices } from '@/services/useServices';

/** Reads the permission again in the foreground, since the reader may return from Settings. */
export function useCameraPermission(): UseQueryResult<CameraPermission> {
  const { camera } = useServices();
  const query = useQuery({ queryKey: ['cameraPermission'], queryFn: () => camera.getPermission() });
  const { refetch } = query;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return query;
}
