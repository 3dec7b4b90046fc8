import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { ThematicEngineContext } from '../hooks/useThematicEngine';
import { createThematicEngine } from '../thematicEngine';

/** Provides thematic search, and embeds queued records at launch and after each write. */
export function ThematicProvider({ children }: { children: ReactNode }): ReactElement {
  const database = useDatabase();
  const { embeddingModel, crashReporter } = useServices();
  const engine = useMemo(
    () => createThematicEngine(database, embeddingModel, crashReporter),
    [database, embeddingModel, crashReporter],
  );

  useEffect(() => engine.startIndexing(), [engine]);

  return <ThematicEngineContext value={engine}>{children}</ThematicEngineContext>;
}
