import {afterEach, describe, expect, it, vi} from 'vitest';

import {getPharmacyStatus} from '../../../src/features/pharmacies/pharmacyStatus';
import {buildDuty, buildPharmacy, buildWeeklyHours} from '../../support/pharmacyBuilders';

describe('public holidays', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('is closed on Friday 25 December until Monday 28 December at 08:00', () => {
    const status = getPharmacyStatus(buildPharmacy(), new Date('2026-12-25T10:00+01:00'));

    expect(status).toEqual({kind: 'closed', opensAt: new Date('2026-12-28T08:00+01:00')});
  });

  it.each([
    ['2027-01-06', 'BW BY ST'],
    ['2027-03-08', 'BE MV'],
    ['2027-05-27', 'BW BY HE NW RP SL'],
    ['2028-08-15', 'BY SL'],
    ['2027-09-20', 'TH'],
    ['2028-10-31', 'BB HB HH MV NI SH SN ST TH'],
    ['2027-11-01', 'BW BY NW RP SL'],
    ['2027-11-17', 'SN'],
  ])('is closed on %s only in %s', (date, expectedStateCodes) => {
    const closedStateCodes = 'BB BE BW BY HB HE HH MV NI NW RP SH SL SN ST TH'
      .split(' ')
      .filter(
        stateCode =>
          getPharmacyStatus(buildPharmacy({stateCode}), new Date(`${date}T10:00Z`)).kind ===
          'closed',
      );

    expect(closedStateCodes.join(' ')).toBe(expectedStateCodes);
  });

  it.each([
    ['Augsburg', 'closed'],
    ['München', 'open'],
  ])('on 8 August, %s is %s', (town, expectedKind) => {
    const status = getPharmacyStatus(
      buildPharmacy({stateCode: 'BY', town}),
      new Date('2028-08-08T10:00Z'),
    );

    expect(status.kind).toBe(expectedKind);
  });

  it.each([
    ['TH', '37308', 'Heilbad Heiligenstadt', 'closed'],
    ['TH', '36419', 'Geisa', 'closed'],
    ['TH', '99084', 'Erfurt', 'open'],
    ['SN', '02997', 'Wittichenau', 'closed'],
    ['SN', '01920', 'Panschwitz-Kuckau', 'closed'],
    ['SN', '01920', 'Elstra', 'open'],
  ])('on Corpus Christi, %s %s %s is %s', (stateCode, postcode, town, expectedKind) => {
    const pharmacy = buildPharmacy({stateCode, postcode, town});

    expect(getPharmacyStatus(pharmacy, new Date('2027-05-27T10:00Z')).kind).toBe(expectedKind);
  });

  it.each([
    ['90402', 'Nürnberg', 'open'],
    ['97070', 'Würzburg', 'closed'],
    ['94032', 'Passau', 'closed'],
    ['91083', 'Baiersdorf', 'unknown'],
  ])('on Assumption Day, %s %s is %s', (postcode, town, expectedKind) => {
    const pharmacy = buildPharmacy({stateCode: 'BY', postcode, town});

    expect(getPharmacyStatus(pharmacy, new Date('2028-08-15T10:00Z')).kind).toBe(expectedKind);
  });

  it.each([
    ['2028-06-17', 'BE', 'closed'],
    ['2028-06-17', 'BB', 'open'],
    ['2027-06-17', 'BE', 'open'],
  ])('applies a one-time holiday: on %s, %s is %s', (date, stateCode, expectedKind) => {
    const status = getPharmacyStatus(buildPharmacy({stateCode}), new Date(`${date}T10:00Z`));

    expect(status.kind).toBe(expectedKind);
  });

  it('applies the nationwide holidays to an unknown state code', () => {
    const status = getPharmacyStatus(
      buildPharmacy({stateCode: 'XX'}),
      new Date('2026-12-25T10:00Z'),
    );

    expect(status.kind).toBe('closed');
  });

  it('applies the holiday hours', () => {
    const pharmacy = buildPharmacy({holidayHours: [{from: '09:00', to: '12:00'}]});

    const status = getPharmacyStatus(pharmacy, new Date('2026-12-25T10:00+01:00'));

    expect(status).toEqual({kind: 'open', closesAt: new Date('2026-12-25T12:00+01:00')});
  });

  it('applies a duty on a holiday', () => {
    const duties = [buildDuty({start: '2026-12-25T07:00:00Z', end: '2026-12-26T07:00:00Z'})];

    const status = getPharmacyStatus(buildPharmacy({duties}), new Date('2026-12-25T10:00Z'));

    expect(status.kind).toBe('standby');
  });

  it('finds the holiday when the process is 14 hours ahead of UTC', () => {
    vi.stubEnv('TZ', 'Pacific/Kiritimati');

    expect(getPharmacyStatus(buildPharmacy(), new Date('2030-05-01T10:00Z')).kind).toBe('closed');
  });
});

describe('dates with shorter hours', () => {
  it.each(['2026-12-24', '2026-12-31'])('closes at 14:00 on %s', date => {
    const status = getPharmacyStatus(buildPharmacy(), new Date(`${date}T10:00+01:00`));

    expect(status).toEqual({kind: 'open', closesAt: new Date(`${date}T14:00+01:00`)});
  });

  it('does not open in the afternoon of 24 December', () => {
    const pharmacy = buildPharmacy({openingHours: buildWeeklyHours('15:00', '18:00')});

    const status = getPharmacyStatus(pharmacy, new Date('2026-12-24T14:30+01:00'));

    expect(status).toEqual({kind: 'closed', opensAt: new Date('2026-12-28T15:00+01:00')});
  });

  it('stays open on 24 December as long as on a public holiday', () => {
    const pharmacy = buildPharmacy({holidayHours: [{from: '08:00', to: '18:00'}]});

    expect(getPharmacyStatus(pharmacy, new Date('2026-12-24T16:00+01:00')).kind).toBe('open');
  });

  it("replaces the weekday's hours with the reduced hours of the date", () => {
    const pharmacy = buildPharmacy({reducedHours: {'2027-01-11': []}});

    expect(getPharmacyStatus(pharmacy, new Date('2027-01-11T10:00+01:00'))).toEqual({
      kind: 'closed',
      opensAt: new Date('2027-01-12T08:00+01:00'),
    });
  });
});
