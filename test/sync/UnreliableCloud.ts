import { CloudStorageError, type CloudStorage } from '@/services/CloudStorage';

import type { SeededRandom } from '../seededRandom';

const FAULT_PROBABILITIES = {
  failedListing: 0.05,
  lateFile: 0.4,
  undownloadedFile: 0.1,
  partialDownload: 0.1,
  failedWrite: 0.08,
  truncatedWrite: 0.08,
  duplicatedWrite: 0.1,
  lostAcknowledgement: 0.08,
  failedDeletion: 0.1,
};

/** One cloud directory that each device sees late, in part and through failing calls. */
export class UnreliableCloud {
  readonly files = new Map<string, Uint8Array>();
  hasFaults = true;

  constructor(private readonly random: SeededRandom) {}

  connectDevice(): CloudStorage {
    const arrivedNames = new Set<string>();
    return {
      kind: 'icloud',
      listFiles: async () => {
        this.injectFailure('failedListing');
        for (const name of this.files.keys()) {
          if (!this.drawFault('lateFile')) arrivedNames.add(name);
        }
        return [...arrivedNames].filter((name) => this.files.has(name));
      },
      readFile: async (name) => {
        const bytes = this.files.get(name);
        if (!bytes || this.drawFault('undownloadedFile')) return null;
        return this.drawFault('partialDownload') ? this.truncateBytes(bytes) : bytes;
      },
      writeFile: async (name, bytes) => {
        this.injectFailure('failedWrite');
        arrivedNames.add(name);
        this.storeFile(name, bytes);
        this.injectFailure('lostAcknowledgement');
      },
      deleteFile: async (name) => {
        this.injectFailure('failedDeletion');
        this.files.delete(name);
      },
    };
  }

  private storeFile(name: string, bytes: Uint8Array) {
    if (this.drawFault('truncatedWrite')) {
      this.files.set(name, this.truncateBytes(bytes));
      return;
    }
    this.files.set(name, bytes);
    // The duplicate has another sequence, so it arrives and is applied on its own.
    if (this.drawFault('duplicatedWrite')) this.files.set(name.replace('_0000', '_9000'), bytes);
  }

  private drawFault(fault: keyof typeof FAULT_PROBABILITIES) {
    return this.hasFaults && this.random.nextFloat() < FAULT_PROBABILITIES[fault];
  }

  private injectFailure(fault: keyof typeof FAULT_PROBABILITIES) {
    if (this.drawFault(fault)) throw new CloudStorageError('failed');
  }

  private truncateBytes(bytes: Uint8Array) {
    return bytes.slice(0, this.random.nextInteger(0, bytes.length - 1));
  }
}
