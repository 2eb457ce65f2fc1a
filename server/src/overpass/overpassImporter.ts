import {z} from 'zod';

import {reassignUnlistedDuties} from '../duties/dutyAssignment';
import type {Importer} from '../imports/importer';
import {streamJsonMembers} from '../imports/jsonStream';
import {assertLocalitiesExist} from '../localities/localityWriter';
import {memoiseByText} from '../memoise';
import {convertOpeningHours} from '../pharmacies/openingHours/hoursConverter';
import {listSampleDays} from '../pharmacies/openingHours/sampleDays';
import {
  deleteUnusedPharmacies,
  type PharmacyInput,
  savePharmacies,
  unlistOtherPharmacies,
} from '../pharmacies/pharmacyWriter';
import {parseOverpassElement} from './overpassElement';

const JSON_PATHS = ['$.elements.*', '$.remark', '$.osm3s.timestamp_osm_base'];

export const overpassImporter: Importer = {
  kind: 'pharmacies',
  description: 'Replace the pharmacies with an OpenStreetMap extract in Overpass JSON',
  deletableRecordsSql: `SELECT 'pharmacies in ' || state_code AS scope,
      concat_ws(' ', id, name) AS label FROM pharmacies WHERE is_listed`,
  importFile: async context => {
    const {client, filePath, reportSkippedRow} = context;
    const currentTime = new Date();
    const sampleDays = listSampleDays(currentTime);
    const convertHours = memoiseByText(value => convertOpeningHours(value, sampleDays));
    const importedIds = new Set<string>();
    let date: string | undefined;

    async function* readPharmacies(): AsyncGenerator<PharmacyInput> {
      for await (const {key, value} of streamJsonMembers(filePath, JSON_PATHS)) {
        if (key === 'remark') {
          // After a timeout, Overpass returns valid JSON with some of the elements and a remark.
          throw new Error(`${filePath} is incomplete; Overpass reported: ${value}`);
        }
        if (key === 'timestamp_osm_base') {
          date = z.iso.datetime().safeParse(value).data?.slice(0, 10);
        }
        if (typeof key !== 'number') {
          continue;
        }
        const pharmacy = parseOverpassElement(value, convertHours);
        if ('skipReason' in pharmacy) {
          reportSkippedRow(key + 1, pharmacy.skipReason);
        } else if (importedIds.has(pharmacy.id)) {
          reportSkippedRow(key + 1, `${pharmacy.id} is a duplicate`);
        } else {
          importedIds.add(pharmacy.id);
          yield pharmacy;
        }
      }
    }

    await assertLocalitiesExist(client);
    await savePharmacies(context, readPharmacies());
    await unlistOtherPharmacies(client, [...importedIds], currentTime);
    await reassignUnlistedDuties(context);
    await deleteUnusedPharmacies(client);
    return {
      importedRowCount: importedIds.size,
      source: {name: 'OpenStreetMap contributors', licence: 'ODbL', date},
    };
  },
};
