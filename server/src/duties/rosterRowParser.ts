import {hash} from 'node:crypto';

import {parseDateTimeCell} from '@apobell/contract/csv/dateCell';
import type {Duty} from '@apobell/contract/pharmacies';

import {isInGermany} from '../geography/position';
import {normaliseText} from '../imports/textNormalisation';
import type {PostcodeLocator} from '../localities/postcodeLocator';
import {memoiseByText} from '../memoise';
import {normalisePhone, normalisePostcode} from '../pharmacies/contactDetails';
import type {RosterRow} from './formats/rosterFormat';
import type {RosterPharmacy} from './pharmacyMatching';

export type RosterDuty = {
  rowNumber: number;
  pharmacy: RosterPharmacy;
  start: Date;
  end: Date;
  kind: Duty['kind'];
};

/** `pharmacy` is set when only the duty's period or kind is unreadable. */
type UnreadableRow = {skipReason: string; pharmacy?: RosterPharmacy};

/** A longer duty is a mistyped date, which would show the pharmacy on duty for months. */
const MAX_DUTY_DAYS = 16;
const DAY_MS = 86_400_000;
const TIME_RULE = 'a date and time such as 31.01.2027 08:30';

const KINDS_BY_SPELLING = new Map<string, Duty['kind']>([
  ['', 'standby'],
  ['standby', 'standby'],
  ['notdienst', 'standby'],
  ['bereitschaft', 'standby'],
  ['bereitschaftsdienst', 'standby'],
  ['dienstbereitschaft', 'standby'],
  ['oncall', 'onCall'],
  ['rufbereitschaft', 'onCall'],
]);

const parseCoordinate = (text = ''): number => Number(text.normalize('NFKC').replace(',', '.'));

const parsePharmacy = (row: RosterRow, locatePostcode: PostcodeLocator): RosterPharmacy | null => {
  const postcode = normalisePostcode(row.postcode);
  const town = normaliseText(row.town);
  const statedPosition = {lat: parseCoordinate(row.lat), lon: parseCoordinate(row.lon)};
  const isPositionApproximate = !isInGermany(statedPosition);
  const position = isPositionApproximate
    ? postcode && locatePostcode(postcode, town)
    : statedPosition;
  if (!position) {
    return null;
  }
  return {
    name: normaliseText(row.name),
    street: normaliseText(row.street),
    postcode,
    town,
    phone: normalisePhone(row.phone),
    lat: position.lat,
    lon: position.lon,
    isPositionApproximate,
  };
};

/** Creates a validator of roster rows. Duties of one pharmacy share one `pharmacy` object. */
export const createRosterRowParser = (
  locatePostcode: PostcodeLocator,
): ((rowNumber: number, row: RosterRow) => RosterDuty | UnreadableRow) => {
  const parseTime = memoiseByText(text => parseDateTimeCell(text, 'Europe/Berlin'));
  const pharmaciesByHash = new Map<string, RosterPharmacy>();
  const internPharmacy = (pharmacy: RosterPharmacy): RosterPharmacy => {
    const json = JSON.stringify(pharmacy);
    const key = hash('sha1', json, 'base64');
    // Parsing the JSON copies the strings, which would otherwise keep the file's text in memory.
    const sharedPharmacy: RosterPharmacy = pharmaciesByHash.get(key) ?? JSON.parse(json);
    pharmaciesByHash.set(key, sharedPharmacy);
    return sharedPharmacy;
  };

  return (rowNumber, row) => {
    const parsedPharmacy = parsePharmacy(row, locatePostcode);
    if (!parsedPharmacy) {
      const {lat = '', lon = '', postcode = ''} = row;
      return {
        skipReason: `position "${lat}", "${lon}" is invalid and postcode "${postcode}" is unknown`,
      };
    }
    if (parsedPharmacy.isPositionApproximate && !parsedPharmacy.name) {
      return {skipReason: 'name is required when the row has no valid position'};
    }
    const pharmacy = internPharmacy(parsedPharmacy);
    const {start: startText = '', end: endText = '', kind: kindText = ''} = row;
    const start = parseTime(startText);
    if (!start) {
      return {skipReason: `start must be ${TIME_RULE}, received "${startText}"`, pharmacy};
    }
    const end = parseTime(endText);
    if (!end) {
      return {skipReason: `end must be ${TIME_RULE}, received "${endText}"`, pharmacy};
    }
    if (end <= start || end.getTime() - start.getTime() > MAX_DUTY_DAYS * DAY_MS) {
      return {
        skipReason: `end must be after start and within ${MAX_DUTY_DAYS} days, received "${startText}" to "${endText}"`,
        pharmacy,
      };
    }
    const kind = KINDS_BY_SPELLING.get(kindText.toLowerCase().replace(/[\s_-]/g, ''));
    if (!kind) {
      return {skipReason: `kind must be standby or onCall, received "${kindText}"`, pharmacy};
    }
    return {rowNumber, pharmacy, start, end, kind};
  };
};
