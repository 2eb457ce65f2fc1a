import {listAsNeededLogs} from '../../../src/features/medications/intakes/asNeededIntakes';
import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {readIntakeHistory} from '../../../src/features/medications/intakes/intakeHistory';
import {readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {createMedicationFixture} from './medicationFixture';

const RANGE = {startDate: '2027-01-08', endDate: '2027-01-21'};

describe('the history on 11 January at 10:00', () => {
  const readHistory = ({database, clock}, medicationId) =>
    readIntakeHistory(
      database,
      {medicationId, ...RANGE},
      {currentTime: clock.getCurrentTime(), timeZone: clock.getTimeZone()},
    );

  it('counts two taken, one skipped and one unrecorded of four due doses', async () => {
    const {services} = await createMedicationFixture();
    await markDose(services, {date: '2027-01-08'});
    await markDose(services, {date: '2027-01-09'});
    await markDose(services, {date: '2027-01-10', state: 'skipped'});

    expect(await readHistory(services, 'ramipril')).toMatchObject({
      takenCount: 2,
      skippedCount: 1,
      unrecordedCount: 1,
      takenShare: 2 / 3,
    });
  });

  it('has no share taken while no dose is marked', async () => {
    const {services} = await createMedicationFixture();

    expect(await readHistory(services, 'ramipril')).toMatchObject({
      unrecordedCount: 4,
      takenShare: null,
    });
  });

  it('omits unmarked doses from before the medication was entered', async () => {
    const {services} = await createMedicationFixture();
    await storeMedication(services, {id: 'new', startDate: '2020-01-01'});

    expect(await readHistory(services, 'new')).toMatchObject({doses: [], takenShare: null});
  });
});

it.each([{}, {profileId: 'anna'}, {medicationId: 'ramipril'}])(
  'reads versions, pauses and logs of scope %j only through an index range on their date',
  async scope => {
    const {clock, database} = (await createMedicationFixture()).services;
    const planSteps = [];
    const reader = {
      selectRows: async (sql, parameters) => {
        const rows = await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        planSteps.push(
          ...rows.map(row => row.detail).filter(step => /_versions|_pauses|_logs/.test(step)),
        );
        return database.selectRows(sql, parameters);
      },
    };

    await listDueDoses(reader, {...scope, ...RANGE}, readZonedTime(clock));
    await listAsNeededLogs(reader, {...scope, ...RANGE});

    expect(planSteps).not.toEqual([]);
    expect(planSteps.filter(step => !/^SEARCH .*(date|_at)[<>]\?/.test(step))).toEqual([]);
  },
);
