import path from 'node:path';

import {parseDateCell} from '@apobell/contract/csv/dateCell';

import type {Importer} from '../imports/importer';
import {assertLocalitiesExist} from '../localities/localityWriter';
import {loadPostcodeLocator} from '../localities/postcodeLocator';
import {deleteUnusedPharmacies} from '../pharmacies/pharmacyWriter';
import {assignPharmacyIds} from './dutyAssignment';
import {deleteSupersededDuties, saveDuties} from './dutyWriter';
import {chamberXmlFormat} from './formats/chamberXml';
import {fhirBundleFormat} from './formats/fhirBundle';
import {rosterCsvFormat} from './formats/rosterCsv';
import {createRosterRowParser, type RosterDuty} from './rosterRowParser';

const FORMATS_BY_EXTENSION = new Map([
  ['.xml', chamberXmlFormat],
  ['.json', fhirBundleFormat],
  ['.csv', rosterCsvFormat],
  ['.tsv', rosterCsvFormat],
  ['.txt', rosterCsvFormat],
]);

export const dutyImporter: Importer = {
  kind: 'duties',
  description: 'Load a duty roster: a chamber feed (.xml), a FHIR bundle (.json) or a table (.csv)',
  importFile: async context => {
    const {client, filePath, options} = context;
    const format = FORMATS_BY_EXTENSION.get(path.extname(filePath).toLowerCase());
    if (!format) {
      const extensions = [...FORMATS_BY_EXTENSION.keys()].join(', ');
      throw new Error(`The file name must end in one of ${extensions}, received ${filePath}`);
    }
    await assertLocalitiesExist(client);

    const parseRow = createRosterRowParser(await loadPostcodeLocator(client));
    const rosterDuties: RosterDuty[] = [];
    const {createdAt = ''} = await format.readRows(context, (rowNumber, row) => {
      const duty = parseRow(row);
      if ('skipReason' in duty) {
        context.reportSkippedRow(rowNumber, duty.skipReason);
      } else {
        rosterDuties.push(duty);
      }
    });

    const pharmacies = [...new Set(rosterDuties.map(duty => duty.pharmacy))];
    const getPharmacyId = await assignPharmacyIds(context, pharmacies);
    const sourceName = options.source ?? format.defaultSourceName;
    const duties = rosterDuties.map(({pharmacy, start, end, kind}) => ({
      pharmacyId: getPharmacyId(pharmacy),
      start,
      end,
      kind,
      sourceName,
    }));
    // Two chambers' files share the default source name, and must not replace each other.
    const scope = options.source ? 'allStates' : 'coveredStates';
    const deletedCount = await deleteSupersededDuties(client, duties, scope);
    context.reportProgress(`Replacing ${deletedCount} duties of ${sourceName}`);
    await saveDuties(context, duties);
    await deleteUnusedPharmacies(client);
    return {
      importedRowCount: duties.length,
      source: {name: sourceName, date: parseDateCell(createdAt.slice(0, 10)) ?? undefined},
    };
  },
};
