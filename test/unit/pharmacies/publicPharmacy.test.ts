import {expect, it} from 'vitest';

import {findExclusionReason} from '../../../server/src/overpass/publicPharmacy';

it.each([
  [{name: 'Insel-Apotheke Rezeptsammelstelle'}, 'is a drop box or pick-up point'],
  [{name: 'Tierarztpraxis Muster - Hausapotheke'}, 'is a veterinary practice'],
  [{name: 'Stern-Apotheke (geschlossen)'}, 'has closed down'],
  [{opening_hours: 'closed "bis auf Weiteres"'}, 'has closed down'],
  [{'disused:amenity': 'pharmacy', healthcare: 'pharmacy'}, 'has closed down'],
  [{name: 'Krankenhausapotheke'}, 'does not serve the public'],
  [{name: 'Sanitätshaus Muster'}, 'is another kind of business'],
  [{amenity: 'vending_machine', healthcare: 'pharmacy'}, 'is tagged amenity=vending_machine'],
])('excludes %j, which %s', (tags, expectedReason) => {
  expect(findExclusionReason(tags)).toBe(expectedReason);
});

it.each([
  {},
  {name: 'Tiergarten-Apotheke'},
  {name: 'Apotheke am Krankenhaus'},
  {name: 'Rathausapotheke'},
  {name: 'Apotheke im ehemaligen Postamt'},
  {name: 'Apotheke und Sanitätshaus Muster'},
  {opening_hours: 'Mo-Fr 08:00-18:00; Sa closed'},
])('keeps %j', tags => {
  expect(findExclusionReason({amenity: 'pharmacy', ...tags})).toBeUndefined();
});
