import type { CloudStorageKind } from '@/services/CloudStorage';

import type { SyncStatus } from './syncStatus';

export interface SyncWording {
  sectionTitle: string;
  switchLabel: string;
  runLabel: string;
  lastRunPrefix: string;
  neverRunCaption: string;
  /** Shown under the card while the switch is on. */
  footnote?: string;
  statuses: Record<SyncStatus, { badge: string; message?: string }>;
}

const ICLOUD_WORDING: SyncWording = {
  sectionTitle: 'Sync',
  switchLabel: 'Sync with iCloud',
  runLabel: 'Sync now',
  lastRunPrefix: 'Last synced',
  neverRunCaption: 'Not synced yet',
  statuses: {
    off: { badge: 'Off' },
    running: { badge: 'Syncing' },
    upToDate: { badge: 'Synced' },
    waiting: {
      badge: 'Waiting',
      message: 'Some changes from another device have not arrived yet. Endleaf will keep checking.',
    },
    offline: {
      badge: 'Offline',
      message: 'You are offline. Your changes are safe here and will sync when you reconnect.',
    },
    signedOut: {
      badge: 'Signed out',
      message:
        'You are signed out of iCloud. Sign in and turn on iCloud Drive in the Settings app.',
    },
    storageFull: {
      badge: 'Storage full',
      message: 'Your storage is full. Your changes are safe here and will sync once there is room.',
    },
    nearlyFull: {
      badge: 'Nearly full',
      message: 'The backup is nearly full, so it may leave out covers. Choose a folder instead.',
    },
    directoryUnavailable: {
      badge: 'No folder',
      message: 'Endleaf can no longer open the folder. Choose it again, or choose another.',
    },
    newerFormat: {
      badge: 'Update needed',
      message: 'Another device uses a newer version of Endleaf. Update the app to see its changes.',
    },
    failed: {
      badge: 'Not synced',
      message: 'Sync did not finish. Your changes are safe here, and Endleaf will try again.',
    },
  },
};

/** Auto Backup shares nothing between phones in use, so its wording never says "sync". */
const AUTO_BACKUP_WORDING: SyncWording = {
  sectionTitle: 'Backup',
  switchLabel: 'Google backup',
  runLabel: 'Update backup now',
  lastRunPrefix: 'Prepared',
  neverRunCaption: 'Not prepared yet',
  footnote:
    'When backup is on in Android’s settings, Google copies this about once a day and restores it on a new phone.',
  statuses: {
    ...ICLOUD_WORDING.statuses,
    running: { badge: 'Preparing' },
    upToDate: { badge: 'Ready' },
    waiting: {
      badge: 'Incomplete',
      message: 'Part of the backup could not be read. Endleaf will keep trying.',
    },
    storageFull: {
      badge: 'Storage full',
      message:
        'The backup has no room for your latest changes. They are safe here. Choose a folder instead.',
    },
    newerFormat: {
      badge: 'Update needed',
      message: 'This backup comes from a newer version of Endleaf. Update the app to restore it.',
    },
    failed: {
      badge: 'Not ready',
      message:
        'The backup was not updated. Your changes are safe here, and Endleaf will try again.',
    },
  },
};

export const SYNC_WORDING: Record<CloudStorageKind, SyncWording> = {
  icloud: ICLOUD_WORDING,
  autoBackup: AUTO_BACKUP_WORDING,
  directory: {
    ...ICLOUD_WORDING,
    switchLabel: 'Sync with a folder',
    footnote:
      'The folder leaves this phone only if another app copies it. Any app that can open it can read your notebook.',
  },
};
