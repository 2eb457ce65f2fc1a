import {buildDuty, buildRoster, setUpRosterApi} from './rosterFixture';

const {api, searchTown, listNamesOnDuty, countDuties, getValidUntil} = setUpRosterApi();

describe('a roster of one district', () => {
  beforeEach(() => api.importRoster(buildRoster('München', 7)));

  it("survives the roster of the state's other district", async () => {
    await api.importRoster(buildRoster('Nürnberg', 7));

    expect(await countDuties('München')).toBe(35);
  });

  it('is not valid in the other district', async () => {
    expect(await getValidUntil('Nürnberg')).toBeNull();
  });

  it('loses no duty without allowDeletions, since it may be an excerpt', async () => {
    await expect(api.importRoster(buildRoster('München', 1).slice(1))).rejects.toThrow(
      '--allow-deletions',
    );
  });
});

describe('a file of duties from 20:00 to 22:00', () => {
  const eveningDuty = {
    ...buildDuty('Hamburg', 29, 0),
    start: '11.01.2027 20:00',
    end: '11.01.2027 22:00',
  };

  it('adds to the stored roster', async () => {
    await api.importRoster(buildRoster('Hamburg', 1));

    await api.importRoster([eveningDuty]);

    expect(await countDuties('Hamburg')).toBe(6);
  });

  it("replaces its source's earlier evening duty", async () => {
    await api.importRoster([
      {...buildDuty('Hamburg', 28, 0), start: eveningDuty.start, end: eveningDuty.end},
    ]);

    await api.importRoster([eveningDuty]);

    expect(await listNamesOnDuty('Hamburg')).toEqual(['Hamburg 29']);
  });

  it("survives the next import of another source's roster", async () => {
    await api.importRoster([eveningDuty], {source: 'Evening duties'});

    await api.importRoster(buildRoster('Hamburg', 1));

    expect(await listNamesOnDuty('Hamburg')).toContain('Hamburg 29');
  });

  it('is no roster for the night', async () => {
    await api.importRoster([eveningDuty]);

    expect(await getValidUntil('Hamburg')).toBeNull();
  });
});

describe('roster validity', () => {
  it('ends at the first gap', async () => {
    await api.importRoster([...buildRoster('Hamburg', 2), ...buildRoster('Hamburg', 2, 3)]);

    expect(await getValidUntil('Hamburg')).toBe('2027-01-13T07:30:00.000Z');
  });

  it('continues across consecutive files', async () => {
    await api.importRoster(buildRoster('Hamburg', 2));
    await api.importRoster(buildRoster('Hamburg', 2, 2));

    expect(await getValidUntil('Hamburg')).toBe('2027-01-15T07:30:00.000Z');
  });

  it('is not extended by a single row on the following day', async () => {
    await api.importRoster([...buildRoster('Hamburg', 2), buildDuty('Hamburg', 29, 2)]);

    expect(await getValidUntil('Hamburg')).toBe('2027-01-13T07:30:00.000Z');
  });

  it('is null before the first covered day', async () => {
    await api.importRoster(buildRoster('Hamburg', 2, 1));

    expect(await getValidUntil('Hamburg')).toBeNull();
  });
});

describe('30 hours after an import', () => {
  beforeEach(async () => {
    await api.importRoster(buildRoster('Hamburg', 3), {source: 'AK Hamburg', date: '2027-01-10'});
    vi.setSystemTime('2027-01-12T18:00:00+01:00');
  });

  it('a search reports the time of the import', async () => {
    expect((await searchTown('Hamburg')).dutyRosterUpdatedAt).toBe('2027-01-11T11:00:00.000Z');
  });

  it("/sources/status reports the source's age", async () => {
    expect((await api.getJson('/sources/status')).body.sources).toContainEqual(
      expect.objectContaining({name: 'AK Hamburg', dataAgeDays: 2, importAgeHours: 30}),
    );
  });

  it('/sources/status reports the roster end of each chamber area', async () => {
    const {rosters} = (await api.getJson('/sources/status')).body;

    expect(rosters.slice(0, 2)).toMatchObject([
      {chamberArea: 'BY', validUntil: null, remainingHours: 0, coveredDistrictCount: 0},
      {chamberArea: 'HH', validUntil: '2027-01-14T07:30:00.000Z', remainingHours: 38},
    ]);
  });
});
