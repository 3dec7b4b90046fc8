import { openExpoSqlDatabase } from './expoSqlDatabase';

const mockConnection = { getAllAsync: jest.fn(), runAsync: jest.fn(), execAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockConnection }));

it.each([
  ['query', 'getAllAsync'],
  ['run', 'runAsync'],
] as const)('binds the parameters of %s through %s', async (method, libraryMethod) => {
  const database = await openExpoSqlDatabase('test.db');

  await database[method]('SELECT ?', ["it's"]);

  expect(mockConnection[libraryMethod]).toHaveBeenCalledWith('SELECT ?', ["it's"]);
});

it('runs a script through execAsync', async () => {
  const database = await openExpoSqlDatabase('test.db');

  await database.executeScript('BEGIN; COMMIT');

  expect(mockConnection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});
