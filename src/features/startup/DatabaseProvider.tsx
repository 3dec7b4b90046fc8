import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Database } from '@/database/Database';
import { createQueryClient } from '@/hooks/queryClient';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { openAppDatabase } from './openAppDatabase';

interface DataClients {
  database: Database;
  queryClient: QueryClient;
}

/** Renders `children` once the database is open and migrated. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [clients, setClients] = useState<DataClients | null>(null);

  useEffect(() => {
    openAppDatabase(services).then(
      (database) =>
        setClients({ database, queryClient: createQueryClient(database, services.crashReporter) }),
      showBoundary,
    );
  }, [services, showBoundary]);

  if (!clients) return null;
  return (
    <DatabaseContext value={clients.database}>
      <QueryClientProvider client={clients.queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
