import {describe, expect, it} from 'vitest';

import {getDutyNotice} from '../../../src/features/pharmacies/dutyNotice';
import {limitRosterEnd} from '../../../src/features/pharmacies/dutyPeriods';

const NIGHT = new Date('2027-01-12T02:00+01:00');
const ROSTER_END = '2027-01-25T07:00:00.000Z';

const buildDutyEntry = distanceKm => ({status: {kind: 'standby'}, distanceKm});

describe('getDutyNotice', () => {
  it.each([null, '2027-01-11T07:00:00.000Z'])(
    'reports unknown duty for the roster end %s',
    rosterEnd => {
      expect(getDutyNotice([buildDutyEntry(2)], rosterEnd, NIGHT)).toBe('dutyUnknown');
    },
  );

  it('returns no notice when a pharmacy within 20 km can serve', () => {
    expect(getDutyNotice([buildDutyEntry(19)], ROSTER_END, NIGHT)).toBeNull();
  });

  it('refers to the duty line when the roster covers only a district 60 km away', () => {
    expect(getDutyNotice([buildDutyEntry(60)], ROSTER_END, NIGHT)).toBe('noneServing');
  });

  it('refers to the duty line when every known pharmacy is closed', () => {
    const entries = [{status: {kind: 'closed'}, distanceKm: 2}];

    expect(getDutyNotice(entries, ROSTER_END, NIGHT)).toBe('noneServing');
  });
});

describe('limitRosterEnd', () => {
  it('ends a longer roster 31 days after the response was fetched', () => {
    expect(limitRosterEnd('2027-12-31T07:00:00Z', '2027-01-11T09:00:00Z')).toBe(
      '2027-02-11T09:00:00.000Z',
    );
  });

  it.each([ROSTER_END, null])('keeps the roster end %s', rosterEnd => {
    expect(limitRosterEnd(rosterEnd, '2027-01-11T09:00:00Z')).toBe(rosterEnd);
  });
});
