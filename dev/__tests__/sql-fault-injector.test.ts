import { openNodeSqlConnection } from '../node/node-sql';
import { SqlFaultInjector, type SqlFault } from '../sql-fault-injector';

function openFaultyConnection(fault: SqlFault) {
  const injector = new SqlFaultInjector();
  injector.setFault(fault);
  return { injector, connection: injector.wrapConnection(openNodeSqlConnection(':memory:')) };
}

it('fails only the statements that match the pattern', async () => {
  const { connection } = openFaultyConnection({ mode: 'fail', pattern: 'select 1' });

  await expect(connection.query('SELECT 1 AS n', [])).rejects.toThrow('injected failure');
  await expect(connection.query('SELECT 2 AS n', [])).resolves.toEqual([{ n: 2 }]);
});

it('runs a stalled statement once the fault is cleared', async () => {
  const { injector, connection } = openFaultyConnection({ mode: 'stall' });
  const rows = connection.query('SELECT 1 AS n', []);
  const timeout = new Promise((resolve) => setTimeout(resolve, 10, 'stalled'));
  expect(await Promise.race([rows, timeout])).toBe('stalled');

  injector.setFault(null);

  expect(await rows).toEqual([{ n: 1 }]);
});
