import type {ImportContext} from '../../imports/importer';

export type RosterField =
  'start' | 'end' | 'kind' | 'name' | 'street' | 'postcode' | 'town' | 'phone' | 'lat' | 'lon';

/** One duty as the file spells it, before validation. */
export type RosterRow = Partial<Record<RosterField, string>>;

export type RosterFormat = {
  defaultSourceName: string;
  /** Passes each duty to `addRow`. Returns the file's creation time, if it states one. */
  readRows: (
    context: Pick<ImportContext, 'filePath' | 'reportSkippedRow'>,
    addRow: (rowNumber: number, row: RosterRow) => void,
  ) => Promise<{createdAt?: string}>;
};
