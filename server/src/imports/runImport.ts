import {runWriteTransaction} from '../database/writeTransaction';
import {getDatabaseContent, saveSource} from '../sources/sourceRepository';
import {guardDeletions} from './deletionGuard';
import type {Importer, ImportOptions, ImportResult} from './importer';

type ImportRequest = {
  databaseUrl: string;
  importer: Importer;
  filePath: string;
  options?: ImportOptions;
  writeLine?: (line: string) => void;
};

type ImportReport = {
  importedRowCount: number;
  skippedRows: {rowNumber: number; reason: string}[];
};

/** Runs one importer in one transaction and records its data source. */
export const runImport = async ({
  databaseUrl,
  importer,
  filePath,
  options = {},
  writeLine = () => {},
}: ImportRequest): Promise<ImportReport> => {
  const skippedRows: ImportReport['skippedRows'] = [];
  const reportSkippedRow = (rowNumber: number, reason: string): void => {
    skippedRows.push({rowNumber, reason});
    writeLine(`Skipped row ${rowNumber}: ${reason}`);
  };

  writeLine(`Importing ${importer.kind} from ${filePath}`);
  const {importedRowCount} = await runWriteTransaction(databaseUrl, async client => {
    if ((await getDatabaseContent(client)) === 'demo') {
      throw new Error('DATABASE_URL names a database with demo data; import into another database');
    }
    const importRows = async (): Promise<ImportResult> => {
      const context = {client, filePath, options, reportProgress: writeLine, reportSkippedRow};
      const result = await importer.importFile(context);
      if (result.importedRowCount === 0) {
        throw new Error(`${filePath} has no valid ${importer.kind} rows; nothing was changed`);
      }
      return result;
    };
    const result =
      importer.deletableRecordsSql && !options.allowDeletions
        ? await guardDeletions(client, importer.deletableRecordsSql, importRows)
        : await importRows();
    await saveSource(client, {
      kind: importer.kind,
      name: options.source ?? result.source.name,
      licence: options.licence ?? result.source.licence ?? null,
      date: options.date ?? result.source.date ?? new Date().toISOString().slice(0, 10),
      isDemo: false,
    });
    return result;
  });
  writeLine(`Imported ${importedRowCount} rows, skipped ${skippedRows.length}`);
  return {importedRowCount, skippedRows};
};
