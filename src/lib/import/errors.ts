export type ImportProblem =
  | { code: 'unknownFormat' | 'emptyFile' | 'backupFile' | 'notUtf8' | 'invalidJson'; path: string }
  | { code: 'missingColumns'; path: string; columnNames: string[] }
  | { code: 'unclosedQuote'; path: string; lineNumber: number }
  /** `lineNumber` is null for a date in the file's name. */
  | { code: 'ambiguousDate'; path: string; lineNumber: number | null; value: string }
  | { code: 'tooMuchText'; byteCount: number }
  | { code: 'tooManyRecords' | 'tooManyMoods' };

/** The chosen file cannot be imported. Nothing was written. */
export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`import refused: ${JSON.stringify(problem)}`);
  }
}
