import { waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import type { SharedFile } from '@/services/ShareSheet';

import type { TestServices } from './createTestServices';

export function waitForSharedFile({ shareSheet }: TestServices) {
  return waitFor(() => {
    const file = shareSheet.shareFile.mock.lastCall?.[0];
    if (!file) throw new Error('shareFile has not been called');
    return file;
  });
}

export function decodeFile({ bytes }: Pick<SharedFile, 'bytes'>) {
  return Buffer.from(bytes).toString();
}

/** Returns the data rows, keyed by the names in the header row. */
export function parseCsvFile(file: SharedFile) {
  const options = { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(decodeFile(file), options).data;
}
