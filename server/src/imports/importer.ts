import type {Client} from 'pg';

/** The operator's command-line values. They override what the importer derives from the file. */
export type SourceOptions = {source?: string; licence?: string; date?: string};

export type ImportContext = {
  /** A connection inside the import's transaction. */
  client: Client;
  filePath: string;
  options: SourceOptions;
  reportProgress: (message: string) => void;
  reportSkippedRow: (rowNumber: number, reason: string) => void;
};

export type ImportResult = {
  importedRowCount: number;
  /** `date` is `YYYY-MM-DD` and defaults to the day of the import. */
  source: {name: string; licence?: string; date?: string};
};

export type Importer = {
  kind: string;
  description: string;
  /** Throws for a truncated or wrong-format file, which rolls the import back. */
  importFile: (context: ImportContext) => Promise<ImportResult>;
};
