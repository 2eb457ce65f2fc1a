import {parseCsvTable} from '@apobell/contract/csv/csvTable';
import {type DateOrder, inferDateOrder, parseDateCell} from '@apobell/contract/csv/dateCell';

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

const LEADING_DATE = /^[\d./-]+/;

/** With a known `order`, a date such as `03/02/2027` is rewritten as `YYYY-MM-DD`. */
const joinDateAndTime = (order: DateOrder | undefined, date = '', time = ''): string =>
  `${date} ${time}`
    .trim()
    .replace(LEADING_DATE, text => (order && parseDateCell(text, order)) ?? text);

export const rosterCsvFormat: RosterFormat = {
  defaultSourceName: 'Notdienstplan',
  readRows: async ({filePath, reportSkippedRow}, addRow) => {
    const {rows} = parseCsvTable(await readInputText(filePath), {
      columns: COLUMNS,
      requiredColumns: ['name', 'start', 'end'],
    });
    const dateOrder = inferDateOrder(
      rows.flatMap(({values}) =>
        [values.start, values.end].map(text => text?.match(LEADING_DATE)?.[0] ?? ''),
      ),
    );
    // Removing each row as it is read frees its memory.
    rows.reverse();
    for (let row = rows.pop(); row; row = rows.pop()) {
      const {rowNumber, values, hasExtraCells} = row;
      if (hasExtraCells) {
        reportSkippedRow(rowNumber, EXTRA_CELLS_REASON);
      } else {
        addRow(rowNumber, {
          ...values,
          start: joinDateAndTime(dateOrder, values.start, values.startTime),
          end: joinDateAndTime(dateOrder, values.end, values.endTime),
        });
      }
    }
    return {};
  },
};
