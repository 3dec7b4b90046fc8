import { countQueuedTexts } from '@/database/embeddingQueue';
import { getEmbedding } from '@/database/embeddingRepository';
import { buildNote } from '@test/builders';
import { createSeededDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';
import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { createThematicEngine, EMBEDDING_BATCH_SIZE, type ThematicStatus } from './thematicEngine';

const MODEL_ERROR = new Error('Out of memory');

async function setUpEngine(noteCount: number, isSupported = true) {
  const notes = Array.from({ length: noteCount }, () => buildNote({ bookId: 'book' }));
  const database = await createSeededDatabase(notes);
  const model = { isSupported, run: jest.fn(nodeEmbeddingModel.run) };
  const crashReporter = { reportError: jest.fn() };
  const createEngine = () => createThematicEngine(database, model, crashReporter);
  return { database, model, crashReporter, createEngine, engine: createEngine() };
}

it('does not run the model when nothing is queued', async () => {
  const { engine, model } = await setUpEngine(0);
  await engine.indexQueuedRecords();
  expect(model.run).not.toHaveBeenCalled();
});

it('does not run the model on an unsupported device', async () => {
  const { engine, model } = await setUpEngine(1, false);
  await engine.indexQueuedRecords();
  expect(model.run).not.toHaveBeenCalled();
});

it('embeds a record that is saved after startIndexing', async () => {
  const { engine, database } = await setUpEngine(0);
  engine.startIndexing();
  await engine.indexQueuedRecords();
  const statusChange = new Promise((resolve) => engine.status.subscribe(resolve));
  const note = buildNote({ bookId: 'book' });

  await seedRecords(database, [note]);
  await statusChange;

  expect(await getEmbedding(database, 'note', note.id)).not.toBeNull();
});

it('reports progress after each batch until the queue is empty', async () => {
  const totalCount = 2 * EMBEDDING_BATCH_SIZE + 1;
  const { engine } = await setUpEngine(totalCount);
  const reports = new Set<ThematicStatus['progress']>();
  engine.status.subscribe(({ progress }) => reports.add(progress));

  await engine.indexQueuedRecords();

  expect([...reports]).toEqual([
    { embeddedCount: EMBEDDING_BATCH_SIZE, totalCount },
    { embeddedCount: 2 * EMBEDDING_BATCH_SIZE, totalCount },
    null,
  ]);
});

it('keeps totalCount constant when a search embeds records during a run', async () => {
  const totalCount = 2 * EMBEDDING_BATCH_SIZE;
  const { engine } = await setUpEngine(totalCount);
  const totalCounts = new Set<number>();
  engine.status.subscribe(({ progress }) => progress && totalCounts.add(progress.totalCount));

  await Promise.all([engine.loadIndex(), engine.indexQueuedRecords()]);

  expect([...totalCounts]).toEqual([totalCount]);
});

it('embeds only the remaining records after an interrupted run', async () => {
  const { engine, createEngine, model } = await setUpEngine(EMBEDDING_BATCH_SIZE + 3);
  const stopIndexing = engine.startIndexing();
  await new Promise((resolve) => engine.status.subscribe(resolve));
  stopIndexing();
  model.run.mockClear();

  await createEngine().indexQueuedRecords();

  expect(model.run).toHaveBeenCalledTimes(3);
});

it('embeds the latest save ahead of a backlog when the index is loaded', async () => {
  const { engine, database } = await setUpEngine(2 * EMBEDDING_BATCH_SIZE);
  const note = buildNote({ bookId: 'book' });
  await seedRecords(database, [note]);

  await engine.loadIndex();

  expect(await getEmbedding(database, 'note', note.id)).not.toBeNull();
});

describe('after a model failure', () => {
  async function setUpFailedEngine() {
    const context = await setUpEngine(1);
    context.model.run.mockRejectedValueOnce(MODEL_ERROR);
    await context.engine.indexQueuedRecords();
    return context;
  }

  it('sets availability to failed', async () => {
    const { engine } = await setUpFailedEngine();
    expect(engine.status.getState().availability).toBe('failed');
  });

  it('reports the error', async () => {
    const { crashReporter } = await setUpFailedEngine();
    expect(crashReporter.reportError.mock.calls).toEqual([[MODEL_ERROR]]);
  });

  it('leaves the record queued on later runs', async () => {
    const { engine, database } = await setUpFailedEngine();
    await engine.indexQueuedRecords();
    expect(await countQueuedTexts(database)).toBe(1);
  });

  it('empties the queue after retryModel', async () => {
    const { engine, database } = await setUpFailedEngine();
    engine.retryModel();
    await engine.indexQueuedRecords();
    expect(await countQueuedTexts(database)).toBe(0);
  });
});
