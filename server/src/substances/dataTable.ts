import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parseCsvTable} from '@apobell/contract/csv/csvTable';
import {z} from 'zod';

export const wordListSchema = z.string().transform(text => text.split(' ').filter(Boolean));

/** Reads a CSV file of `server/data` whose columns are the fields of `rowSchema`. */
export const readDataTable = <Schema extends z.ZodObject>(
  fileName: string,
  rowSchema: Schema,
): z.infer<Schema>[] => {
  const columnNames = Object.keys(rowSchema.shape);
  const fileText = readFileSync(path.join(__dirname, '../../data', fileName), 'utf8');
  return parseCsvTable(fileText, {
    columns: Object.fromEntries(columnNames.map(name => [name, []])),
    requiredColumns: columnNames,
  }).rows.map(({values}) =>
    rowSchema.parse(values, {error: ({input}) => `${fileName} has the invalid value ${input}`}),
  );
};
