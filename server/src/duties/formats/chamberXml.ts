import {Parser} from 'htmlparser2';

import {streamInputText} from '../../imports/inputFile';
import type {RosterField, RosterFormat, RosterRow} from './rosterFormat';

const FIELDS_BY_ELEMENT = new Map<string, RosterField>([
  ['from', 'start'],
  ['to', 'end'],
  ['name', 'name'],
  ['street', 'street'],
  ['zipCode', 'postcode'],
  ['location', 'town'],
  ['phone', 'phone'],
  ['lat', 'lat'],
  ['lon', 'lon'],
]);

/** The feed of the pharmacy chambers: `<container>` with one `<entry>` per duty. */
export const chamberXmlFormat: RosterFormat = {
  defaultSourceName: 'Apothekerkammer',
  readRows: async ({filePath}, addRow) => {
    let row: RosterRow = {};
    let rowNumber = 0;
    let elementText = '';
    let createdAt: string | undefined;
    let isComplete = false;
    const parser = new Parser(
      {
        onopentagname: name => {
          elementText = '';
          if (name === 'entry') {
            row = {};
          }
        },
        ontext: text => {
          elementText += text;
        },
        onclosetag: (name, isImplied) => {
          const text = elementText.trim();
          const field = FIELDS_BY_ELEMENT.get(name);
          if (field) {
            row[field] = text;
          } else if (name === 'entry') {
            addRow(++rowNumber, row);
          } else if (name === 'created') {
            createdAt = text;
          } else if (name === 'code' && text !== 'OK') {
            throw new Error(`<code> in ${filePath} must be OK, received "${text}"`);
          }
          isComplete = name === 'container' && !isImplied;
        },
      },
      {xmlMode: true},
    );
    for await (const chunk of streamInputText(filePath)) {
      parser.write(chunk);
    }
    parser.end();
    if (!isComplete) {
      throw new Error(`${filePath} is truncated or not a chamber feed: </container> is missing`);
    }
    return {createdAt};
  },
};
