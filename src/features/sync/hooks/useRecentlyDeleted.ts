import { useState } from 'react';

import { listDeletedEntryKeys, type RecordKey } from '@/database/deletedRecordRepository';
import { formatCount } from '@/domain/formatting';
import { useDiscardDrafts } from '@/features/annotations/hooks/useAnnotationDraft';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useServices } from '@/services/useServices';
import { usePersistedStore } from '@/stores/persistedStore';
import { showToast } from '@/stores/toasts';

import { listDeletedEntries, type DeletedEntry } from '../deleted/deletedEntries';
import { describeEntry } from '../deleted/describeEntry';
import { purgeEntries } from '../deleted/purgeEntries';
import { restoreEntry } from '../deleted/restoreEntry';
import { syncSettingsStore } from '../syncSettingsStore';

/** The keys are fixed when the dialog opens, so an entry that arrives afterwards is not purged. */
interface PurgeRequest {
  keys: RecordKey[];
  subject: string;
}

interface RecentlyDeleted {
  entries: PagedQuery<DeletedEntry>;
  /** Stays set while the sheet closes. */
  selectedEntry: DeletedEntry | null;
  entrySheet: Disclosure;
  purgeDialog: Disclosure;
  purgeMessage: string;
  selectEntry: (entry: DeletedEntry) => void;
  restore: Action<[entry: DeletedEntry]>;
  requestPurge: (entry: DeletedEntry) => void;
  requestPurgeAll: Action;
  confirmPurge: Action;
}

/** Says where a purge reaches under the present sync settings. */
function usePurgeScope(): string {
  const { defaultStorage } = useServices().personalCloud;
  const [{ enabled, lastSyncAt, directory }] = usePersistedStore(syncSettingsStore);
  if (defaultStorage.kind === 'autoBackup' && !directory) {
    return enabled ? 'this phone and its backup' : 'this phone';
  }
  if (enabled) return 'all your devices';
  return lastSyncAt === null
    ? 'this phone'
    : 'this phone, and everywhere else once sync is on again';
}

export function useRecentlyDeleted(): RecentlyDeleted {
  const database = useDatabase();
  const entries = usePagedQuery(['deletedEntries'], listDeletedEntries);
  const purgeScope = usePurgeScope();
  const discardDrafts = useDiscardDrafts();
  const entrySheet = useDisclosure();
  const purgeDialog = useDisclosure();
  const [selectedEntry, setSelectedEntry] = useState<DeletedEntry | null>(null);
  const [purgeRequest, setPurgeRequest] = useState<PurgeRequest>({ keys: [], subject: '' });

  function openPurgeDialog(keys: RecordKey[], subject: string): void {
    setPurgeRequest({ keys, subject });
    purgeDialog.open();
  }

  const restore = useWriteAction(
    async (transaction, entry: DeletedEntry) => {
      await restoreEntry(transaction, entry.record);
      return describeEntry(entry).noun;
    },
    (noun) => showToast({ message: `${noun} restored` }),
  );
  const requestPurgeAll = useAction(async () => {
    const keys = await listDeletedEntryKeys(database);
    openPurgeDialog(keys, formatCount(keys.length, 'item'));
  });
  const confirmPurge = useWriteAction(
    (transaction) => purgeEntries(transaction, purgeRequest.keys),
    (purgedIds) => {
      discardDrafts(purgedIds);
      showToast({ message: 'Deleted forever' });
    },
  );

  return {
    entries,
    selectedEntry,
    entrySheet,
    purgeDialog,
    purgeMessage: `${purgeRequest.subject} will be removed from ${purgeScope}. This cannot be undone.`,
    restore,
    requestPurgeAll,
    confirmPurge,
    requestPurge: (entry) => openPurgeDialog([entry.record], describeEntry(entry).purgeSubject),
    selectEntry(entry) {
      setSelectedEntry(entry);
      entrySheet.open();
    },
  };
}
