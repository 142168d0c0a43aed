import { openSqliteConnection } from './sqliteConnection';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => jest.clearAllMocks());

describe('openSqliteConnection', () => {
  it('returns rows as arrays of values', async () => {
    mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1, 2]] });
    const connection = await openSqliteConnection();

    expect(await connection.executeStatement('select ?, ?', [1, 2])).toEqual([[1, 2]]);
    expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith([1, 2]);
  });

  it('finalizes a statement that failed', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
    const connection = await openSqliteConnection();

    await expect(connection.executeStatement('commit', [])).rejects.toThrow('disk is full');
    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
