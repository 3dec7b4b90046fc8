import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ThematicEngine, ThematicStatus } from '../thematicEngine';

export const ThematicEngineContext = createContext<ThematicEngine | null>(null);

export function useThematicEngine(): ThematicEngine {
  const engine = use(ThematicEngineContext);
  if (!engine) throw new Error('useThematicEngine requires a ThematicProvider');
  return engine;
}

export function useThematicStatus<Key extends keyof ThematicStatus>(key: Key): ThematicStatus[Key] {
  return useStore(useThematicEngine().status, (status) => status[key]);
}

export function useIsThematicAvailable(): boolean {
  return useThematicStatus('availability') === 'available';
}
