import {z} from 'zod';

import {isInGermany} from '../geography/position';
import {describeSchemaError} from '../imports/skipReasons';
import {normaliseText} from '../imports/textNormalisation';
import {
  normaliseEmail,
  normalisePhone,
  normalisePostcode,
  normaliseWebsite,
} from '../pharmacies/contactDetails';
import type {PharmacyHours, PharmacyInput} from '../pharmacies/pharmacyWriter';
import {findExclusionReason} from './publicPharmacy';

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: z.object({lat: z.number(), lon: z.number()}).optional(),
  tags: z.record(z.string(), z.string().optional()).default({}),
});

/** Converts one element of an Overpass response, or returns the reason for skipping it. */
export const parseOverpassElement = (
  value: unknown,
  convertHours: (value: string) => PharmacyHours,
): PharmacyInput | {skipReason: string} => {
  const {data: element, error} = elementSchema.safeParse(value);
  if (!element) {
    return {skipReason: describeSchemaError(error)};
  }
  const {tags} = element;
  const id = `osm-${element.type}-${element.id}`;
  if (tags.amenity !== 'pharmacy' && tags.healthcare !== 'pharmacy') {
    return {skipReason: `${id} is not tagged as a pharmacy`};
  }
  const exclusionReason = findExclusionReason(tags);
  if (exclusionReason) {
    return {skipReason: `${id} "${normaliseText(tags.name) ?? ''}" ${exclusionReason}`};
  }
  const {lat, lon} = element.center ?? element;
  if (lat === undefined || lon === undefined) {
    return {skipReason: `${id} has no position; the query must end in "out center"`};
  }
  if (!isInGermany({lat, lon})) {
    return {skipReason: `position of ${id} must be in Germany, received ${lat}, ${lon}`};
  }
  const streetName = tags['addr:street'] ?? tags['addr:place'];
  const hoursValue = normaliseText(tags.opening_hours);
  return {
    id,
    isListed: true,
    name: normaliseText(tags.name),
    street: streetName ? normaliseText(`${streetName} ${tags['addr:housenumber'] ?? ''}`) : null,
    postcode: normalisePostcode(tags['addr:postcode']),
    town: normaliseText(tags['addr:city']),
    lat,
    lon,
    phone: normalisePhone(tags.phone) ?? normalisePhone(tags['contact:phone']),
    email: normaliseEmail(tags.email) ?? normaliseEmail(tags['contact:email']),
    web: normaliseWebsite(tags.website) ?? normaliseWebsite(tags['contact:website']),
    ...(hoursValue && convertHours(hoursValue)),
  };
};
