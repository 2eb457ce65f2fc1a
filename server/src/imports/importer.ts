import type {Client} from 'pg';

/** The command-line options. `source`, `licence` and `date` override what the file states. */
export type ImportOptions = {
  source?: string;
  licence?: string;
  date?: string;
  allowDeletions?: boolean;
};

export type ImportContext = {
  /** A connection inside the import's transaction. */
  client: Client;
  filePath: string;
  options: ImportOptions;
  reportProgress: (message: string) => void;
  reportSkippedRow: (rowNumber: number, reason: string) => void;
};

export type ImportResult = {
  importedRowCount: number;
  /** Set when the file is known to lack records. The deletion guard then tolerates no loss. */
  isIncomplete?: boolean;
  /** Set when the import wrote no record, so the deletion guard has nothing to compare. */
  isUnchanged?: boolean;
  /** Describes further losses for which the deletion guard must refuse the file. */
  losses?: string[];
  /** `date` is `YYYY-MM-DD` and defaults to the day of the import. */
  source: {name: string; licence?: string; date?: string};
};

export type Importer = {
  kind: string;
  description: string;
  /**
   * Selects the stored records that an import can delete, or is null if it deletes none. The column
   * `label` identifies a record to the operator; `scope` names the group, such as a state, in which
   * the deletion guard counts losses.
   */
  deletableRecordsSql: string | null;
  /** Throws for a truncated or wrong-format file, which rolls the import back. */
  importFile: (context: ImportContext) => Promise<ImportResult>;
};
