import { createExpoConnection } from '../expoConnection';

/** `openStatements` holds the statements that are prepared and not finalized. */
function createConnection() {
  const openStatements = new Set();
  const prepareAsync = jest.fn(async (sql) => {
    const statement = {
      executeForRawResultAsync: async (parameters) => {
        if (sql === 'fail') throw new Error('disk full');
        return { getAllAsync: async () => [parameters] };
      },
      finalizeAsync: async () => openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  });
  const connection = createExpoConnection({ prepareAsync, closeAsync: jest.fn() });
  return { connection, prepareAsync, openStatements };
}

test('prepares a repeated statement once', async () => {
  const { connection, prepareAsync } = createConnection();
  await connection.executeStatement('select ?', [1]);

  const rows = await connection.executeStatement('select ?', [2]);

  expect(rows).toEqual([[2]]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('finalizes a statement that failed', async () => {
  const { connection, openStatements } = createConnection();

  await expect(connection.executeStatement('fail', [])).rejects.toThrow('disk full');

  expect(openStatements.size).toBe(0);
});

test('bounds the number of open statements', async () => {
  const { connection, openStatements } = createConnection();

  for (let index = 0; index < 200; index += 1)
    await connection.executeStatement(`select ${index}`, []);

  expect(openStatements.size).toBe(64);
});

test('finalizes every statement on closing', async () => {
  const { connection, openStatements } = createConnection();
  await connection.executeStatement('select 1', []);

  await connection.close();

  expect(openStatements.size).toBe(0);
});
