import type { Quote } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

export function listQuoteTexts(
  reader: SqlReader,
  bookId: string,
): Promise<Pick<Quote, 'id' | 'text'>[]> {
  return reader.query('SELECT id, text FROM quotes WHERE bookId = ? AND deleted = 0', [bookId]);
}
