import { createExpoBookIndex } from './expoBookIndex';
import { openExpoSqlDatabase } from './expoSqlDatabase';

const mockCopyFile = jest.fn();

jest.mock('../../assets/generated/book-index.db', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'asset.db' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((...segments: unknown[]) => ({ name: segments.at(-1), copy: mockCopyFile })),
}));
jest.mock('./expoSqlDatabase', () => ({
  openExpoSqlDatabase: jest.fn(async () =>
    jest.requireActual('@test/fakes/inMemoryDatabase').createInMemoryConnection(),
  ),
}));

beforeEach(() => jest.clearAllMocks());

describe('createExpoBookIndex', () => {
  it('replaces the copy of an earlier release', async () => {
    await createExpoBookIndex().query('SELECT 1');

    expect(mockCopyFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'book-index.db' }), {
      overwrite: true,
    });
  });

  it('opens the copy once for concurrent queries', async () => {
    const bookIndex = createExpoBookIndex();

    await Promise.all([bookIndex.query('SELECT 1'), bookIndex.query('SELECT 2')]);

    expect(jest.mocked(openExpoSqlDatabase).mock.calls).toEqual([
      ['book-index.db', 'file:///cache/'],
    ]);
  });

  it('opens the index again after a failure', async () => {
    const bookIndex = createExpoBookIndex();
    mockCopyFile.mockRejectedValueOnce(new Error('Disk full'));
    await expect(bookIndex.query('SELECT 1')).rejects.toThrow('Disk full');

    expect(await bookIndex.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});
