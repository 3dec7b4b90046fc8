import { listDeletedWithBooks } from '@/database/deletedRecordRepository';
import { markDeleted } from '@/domain/recordContent';
import type { LibraryRecord } from '@/domain/records';
import { isEditedByReader, isRemovedByUndo } from '@/features/import/recordStates';
import { followMerges } from '@/features/sync/engine/merges';

import { buildBook, buildCrossRef, buildNote, buildQuote, buildResearchLink } from '../builders';
import type { SeededRandom } from '../seededRandom';
import type { TestDevice } from './TestDevice';

const TEXT_FIELDS = {
  book: 'title',
  note: 'text',
  quote: 'comment',
  crossRef: 'comment',
  researchLink: 'name',
};

/** Finds the texts made by SimulatedReader, each of which is saved only once. */
export function findTexts(value: unknown): string[] {
  return JSON.stringify(value).match(/<text \d+>/g) ?? [];
}

/** The texts in the library and in Recently deleted; not those that are merely stored. */
export async function listReachableTexts(device: TestDevice): Promise<string[]> {
  const deletedRecords = await device.listDeletedRecords();
  const deletedIds = deletedRecords.map(({ id }) => id);
  return findTexts([
    await listVisibleRecords(device),
    deletedRecords,
    await listDeletedWithBooks(device.database, deletedIds),
  ]);
}

async function listVisibleRecords(device: TestDevice): Promise<LibraryRecord[]> {
  const records = (await device.listRecords()).filter((record) => !record.deleted);
  const ids = new Set(records.map(({ id }) => id));
  return records.filter((record) => {
    if (record.type === 'crossRef') return ids.has(record.fromBookId) && ids.has(record.toBookId);
    return 'bookId' in record ? ids.has(record.bookId) : true;
  });
}

/** Makes random changes, and keeps account of which texts must survive them. */
export class SimulatedReader {
  /** Saved, and neither overwritten nor purged by a reader who had the text on their device. */
  readonly expectedTexts = new Set<string>();
  readonly purgedTexts = new Set<string>();
  private textCount = 0;

  constructor(private readonly random: SeededRandom) {}

  async makeChange(device: TestDevice) {
    const records = await listVisibleRecords(device);
    const bookIds = records.filter(({ type }) => type === 'book').map(({ id }) => id);
    const choice = this.random.nextFloat();
    if (bookIds.length < 2 || choice < 0.04) return this.addBook(device);
    if (choice < 0.27) return this.addDependent(device, bookIds);
    if (choice < 0.33) return this.toggleImport(device);
    if (choice < 0.67) return this.editText(device, this.random.pickItem(records));
    if (choice < 0.79) return device.deleteRecord(this.random.pickItem(records));
    if (choice < 0.82) return this.mergeBooks(device, bookIds);

    const deletedRecords = await device.listDeletedRecords();
    if (deletedRecords.length === 0) return;
    const record = this.random.pickItem(deletedRecords);
    return choice < 0.91 ? device.restoreEntry(record) : this.purgeEntry(device, record);
  }

  private createText() {
    this.textCount += 1;
    const text = `<text ${this.textCount}>`;
    this.expectedTexts.add(text);
    return { text, id: `record-${this.textCount}` };
  }

  private releaseTexts(value: unknown) {
    for (const text of findTexts(value)) this.expectedTexts.delete(text);
  }

  private pickBookPair(bookIds: string[]): [string, string] {
    const firstId = this.random.pickItem(bookIds);
    return [firstId, this.random.pickItem(bookIds.filter((id) => id !== firstId))];
  }

  private addBook(device: TestDevice) {
    const { id, text } = this.createText();
    return device.saveRecords(buildBook({ id, title: text }));
  }

  private addDependent(device: TestDevice, bookIds: string[]) {
    const { id, text } = this.createText();
    const [bookId, toBookId] = this.pickBookPair(bookIds);
    const candidates = [
      buildNote({ id, bookId, text }),
      buildQuote({ id, bookId, comment: text }),
      buildCrossRef({ id, fromBookId: bookId, toBookId, comment: text }),
      buildResearchLink({ id, name: text }),
    ];
    return device.saveRecords(this.random.pickItem(candidates));
  }

  /** Every device imports the same few books with different tags, or undoes such an import. */
  private async toggleImport(device: TestDevice) {
    const id = `imported-${this.random.nextInteger(1, 2)}`;
    const book = await device.getRecord({ type: 'book', id });
    if (!book || isRemovedByUndo(book)) {
      await device.saveAutomatically(buildBook({ id, tags: [device.context.installId] }));
    } else if (!isEditedByReader(book)) {
      await device.saveAutomatically(markDeleted(book, 'importUndo'));
    }
  }

  private editText(device: TestDevice, record: LibraryRecord) {
    this.releaseTexts(record);
    return device.editRecord(record, { [TEXT_FIELDS[record.type]]: this.createText().text });
  }

  /** A merge gives up the title of the duplicate, and keeps everything written in it. */
  private async mergeBooks(device: TestDevice, bookIds: string[]) {
    const [id, mergedIntoId] = this.pickBookPair(bookIds);
    const key = { type: 'book', id } as const;
    this.releaseTexts(await device.getRecord(key));
    await device.editRecord(key, { deleted: true, deletionReason: 'merge', mergedIntoId });
    await device.database.runTransaction(followMerges);
  }

  /** Only the entry and what was deleted with it may go. */
  private async purgeEntry(device: TestDevice, record: LibraryRecord) {
    const contents = await listDeletedWithBooks(device.database, [record.id]);
    const isBookKept = record.type === 'book' && !record.deleted;
    for (const text of findTexts(isBookKept ? contents : [record, contents])) {
      this.expectedTexts.delete(text);
      this.purgedTexts.add(text);
    }
    await device.purgeEntry(record);
  }
}
