import path from 'node:path';

import {parseDateCell} from '@apobell/contract/csv/dateCell';

import type {ImportContext, Importer} from '../imports/importer';
import {assertLocalitiesExist} from '../localities/localityWriter';
import {loadPostcodeLocator} from '../localities/postcodeLocator';
import {deleteUnusedPharmacies} from '../pharmacies/pharmacyWriter';
import {assignPharmacyIds} from './dutyAssignment';
import {chamberXmlFormat} from './formats/chamberXml';
import {fhirBundleFormat} from './formats/fhirBundle';
import {rosterCsvFormat} from './formats/rosterCsv';
import type {RosterFormat} from './formats/rosterFormat';
import type {RosterPharmacy} from './pharmacyMatching';
import {createRosterRowParser, type RosterDuty} from './rosterRowParser';
import {deleteUnusedRosterSources, saveRoster} from './rosterWriter';

const FORMATS_BY_EXTENSION = new Map([
  ['.xml', chamberXmlFormat],
  ['.json', fhirBundleFormat],
  ['.csv', rosterCsvFormat],
  ['.tsv', rosterCsvFormat],
  ['.txt', rosterCsvFormat],
]);

type RosterFile = {
  duties: RosterDuty[];
  unreadableRowCount: number;
  pharmaciesOfUnreadableRows: RosterPharmacy[];
  date?: string;
};

const getFormat = (filePath: string): RosterFormat => {
  const format = FORMATS_BY_EXTENSION.get(path.extname(filePath).toLowerCase());
  if (!format) {
    const extensions = [...FORMATS_BY_EXTENSION.keys()].join(', ');
    throw new Error(`The file name must end in one of ${extensions}, received ${filePath}`);
  }
  return format;
};

const readRosterFile = async (
  context: ImportContext,
  format: RosterFormat,
): Promise<RosterFile> => {
  const parseRow = createRosterRowParser(await loadPostcodeLocator(context.client));
  const file: RosterFile = {duties: [], unreadableRowCount: 0, pharmaciesOfUnreadableRows: []};
  const reportSkippedRow = (rowNumber: number, reason: string): void => {
    file.unreadableRowCount++;
    context.reportSkippedRow(rowNumber, reason);
  };
  const {createdAt = ''} = await format.readRows(
    {...context, reportSkippedRow},
    (rowNumber, row) => {
      const result = parseRow(rowNumber, row);
      if (!('skipReason' in result)) {
        file.duties.push(result);
        return;
      }
      reportSkippedRow(rowNumber, result.skipReason);
      if (result.pharmacy) {
        file.pharmaciesOfUnreadableRows.push(result.pharmacy);
      }
    },
  );
  return {...file, date: parseDateCell(createdAt.slice(0, 10)) ?? undefined};
};

export const dutyImporter: Importer = {
  kind: 'duties',
  description: 'Load a duty roster: a chamber feed (.xml), a FHIR bundle (.json) or a table (.csv)',
  deletableRecordsSql: `
    SELECT format('duties in %s on %s', duties.state_code, lower(get_roster_days(starts_at, ends_at)))
        AS scope,
      concat_ws(' ', pharmacy_id, name) AS label
    FROM duties JOIN pharmacies ON id = pharmacy_id`,
  importFile: async context => {
    const {client, filePath, options} = context;
    const format = getFormat(filePath);
    await assertLocalitiesExist(client);
    const file = await readRosterFile(context, format);

    const getPharmacyId = await assignPharmacyIds(context, [
      ...new Set([...file.pharmaciesOfUnreadableRows, ...file.duties.map(duty => duty.pharmacy)]),
    ]);
    const sourceName = options.source ?? format.defaultSourceName;
    const {rejectedDuties, isExcerpt, losses} = await saveRoster(context, {
      duties: file.duties.map(({rowNumber, pharmacy, start, end, kind}) => ({
        rowNumber,
        pharmacyId: getPharmacyId(pharmacy),
        start,
        end,
        kind,
      })),
      retainedPharmacyIds: file.pharmaciesOfUnreadableRows.map(getPharmacyId),
      sourceName,
      isSourceNamed: options.source !== undefined,
      importedAt: new Date(),
    });
    rejectedDuties.forEach(({rowNumber, reason}) => context.reportSkippedRow(rowNumber, reason));
    await deleteUnusedPharmacies(client);
    await deleteUnusedRosterSources(client);
    return {
      importedRowCount: file.duties.length - rejectedDuties.length,
      isIncomplete: isExcerpt || file.unreadableRowCount > 0,
      losses,
      source: {name: sourceName, date: file.date},
    };
  },
};
