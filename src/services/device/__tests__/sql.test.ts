import { openSqlConnection } from '../sql';

jest.mock('expo-sqlite', () => {
  const Database = jest.requireActual('better-sqlite3');
  const truncateAtNul = (value: unknown) =>
    typeof value === 'string' ? value.split('\0')[0] : value;

  async function openDatabaseAsync(_name: string, options?: Record<string, boolean>) {
    const database = new Database(':memory:');
    return {
      execAsync: async (sql: string) => void database.exec(sql),
      async getAllAsync(sql: string, parameters: unknown[]) {
        const statement = database.prepare(sql).bind(parameters.map(truncateAtNul));
        if (statement.reader) return statement.all();
        statement.run();
        return [];
      },
      async closeAsync() {
        if (options?.finalizeUnusedStatementsBeforeClosing !== false) {
          throw new Error('native crash: FTS5 statement finalized twice');
        }
        database.close();
      },
    };
  }
  return { openDatabaseAsync };
});

describe('SQL connection', () => {
  it('binds positional parameters and returns rows', async () => {
    const connection = await openSqlConnection();
    await connection.execute('CREATE TABLE notes (title, mood, body)');
    await connection.query('INSERT INTO notes VALUES (?, ?, ?)', ['北京', 4, null]);
    expect(await connection.query('SELECT * FROM notes', [])).toEqual([
      { title: '北京', mood: 4, body: null },
    ]);
  });

  it('keeps the text after a NUL character', async () => {
    const connection = await openSqlConnection();
    expect(await connection.query('SELECT ? AS body', ['a\0b'])).toEqual([{ body: 'a\uFFFDb' }]);
  });

  it('closes after FTS5 was used', async () => {
    const connection = await openSqlConnection();
    await connection.execute('CREATE VIRTUAL TABLE search USING fts5(content)');
    await expect(connection.close()).resolves.toBeUndefined();
  });
});
