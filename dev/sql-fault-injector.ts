import type { SqlConnection } from '@/services/sql';

export interface SqlFault {
  /** `fail` rejects the statement. `stall` delays it until the fault is replaced or cleared. */
  mode: 'fail' | 'stall';
  /** A case-insensitive regular expression that selects the statements. The default is all. */
  pattern?: string;
}

/** Makes SQL statements fail or stall, which brings up the error and loading states. */
export class SqlFaultInjector {
  private fault: SqlFault | null = null;
  private readonly stalledCallbacks: (() => void)[] = [];

  setFault(fault: SqlFault | null): void {
    this.fault = fault;
    for (const resume of this.stalledCallbacks.splice(0)) resume();
  }

  wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      execute: (sql) => this.runStatement(sql, () => connection.execute(sql)),
      query: (sql, parameters) => this.runStatement(sql, () => connection.query(sql, parameters)),
      close: () => connection.close(),
    };
  }

  private async runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    if (!this.fault || !new RegExp(this.fault.pattern ?? '', 'i').test(sql)) return run();
    if (this.fault.mode === 'fail') throw new Error(`injected failure of statement: ${sql}`);
    await new Promise<void>((resume) => this.stalledCallbacks.push(resume));
    return this.runStatement(sql, run);
  }
}
