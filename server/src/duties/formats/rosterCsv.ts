import {parseCsvTable} from '@apobell/contract/csv/csvTable';

import {readInputText} from '../../imports/inputFile';
import {EXTRA_CELLS_REASON} from '../../imports/skipReasons';
import type {RosterFormat} from './rosterFormat';

const COLUMNS = {
  name: ['pharmacy', 'apotheke'],
  start: ['from', 'start date', 'von', 'beginn', 'startdatum'],
  end: ['to', 'end date', 'bis', 'ende', 'enddatum'],
  startTime: ['startzeit', 'von uhrzeit'],
  endTime: ['endzeit', 'bis uhrzeit'],
  kind: ['art', 'dienstart'],
  street: ['straße', 'strasse'],
  postcode: ['zip', 'postal code', 'plz', 'postleitzahl'],
  town: ['city', 'ort'],
  phone: ['telefon'],
  lat: ['latitude', 'breitengrad'],
  lon: ['lng', 'longitude', 'längengrad'],
};

const joinDateAndTime = (date = '', time = ''): string => `${date} ${time}`.trim();

export const rosterCsvFormat: RosterFormat = {
  defaultSourceName: 'Notdienstplan',
  readRows: async ({filePath, reportSkippedRow}, addRow) => {
    const {rows} = parseCsvTable(await readInputText(filePath), {
      columns: COLUMNS,
      requiredColumns: ['name', 'start', 'end'],
    });
    // Removing each row as it is read frees its memory.
    rows.reverse();
    for (let row = rows.pop(); row; row = rows.pop()) {
      const {rowNumber, values, hasExtraCells} = row;
      if (hasExtraCells) {
        reportSkippedRow(rowNumber, EXTRA_CELLS_REASON);
      } else {
        addRow(rowNumber, {
          ...values,
          start: joinDateAndTime(values.start, values.startTime),
          end: joinDateAndTime(values.end, values.endTime),
        });
      }
    }
    return {};
  },
};
