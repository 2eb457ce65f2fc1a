import {readDailyOverview} from '../../../src/features/medications/today/dailyOverview';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {buildDailyPhase} from '../../support/medicationBuilders';
import {buildRow, buildSection} from '../../support/planBuilders';
import {setUpPlanFixture, TODAY} from './planFixture';

const {app, confirmPlan, describeDoses, readMedications, setTime, storeRamipril} =
  setUpPlanFixture();

it.each([
  ['22:00', 'v', '22:00'],
  ['18:30', 'h', '22:00'],
  ['08:30', 'd', '12:00'],
])(
  'schedules a dose entered for %s, which a plan lists under %s, at %s',
  async (time, column, expectedTime) => {
    setTime('2027-01-11T07:00');
    await storeRamipril({times: [time]});

    await confirmPlan({rows: [buildRow({m: undefined, [column]: '1'})]});

    expect(await describeDoses()).toEqual([`11 ${expectedTime} 1`]);
  },
);

it("keeps the user's limits when a plan changes an as-needed amount", async () => {
  const limits = {minIntervalHours: 6, maxAmountPer24Hours: 4};
  await storeRamipril({frequency: {kind: 'asNeeded', ...limits}});

  await confirmPlan(
    {sections: [buildSection([buildRow({m: '2'})], {c: 411})]},
    {declinedKinds: ['storedSchedule']},
  );

  expect(await readMedications()).toMatchObject([{doseAmount: 2, frequency: limits}]);
});

it('keeps the 21 doses of a week from 14:00 when a plan lists them and the end stays', async () => {
  const phases = [buildDailyPhase({'06:00': 1, '14:00': 1, '22:00': 1}, 7)];
  await storeRamipril({phases, startDate: TODAY, startTime: '14:00'});

  await confirmPlan({rows: [buildRow({d: '1', v: '1'})]}, {declinedKinds: ['continuation']});

  expect(await describeDoses('2027-01-31')).toHaveLength(21);
});

describe('the unmarked 08:00 dose of a medication that a plan stops at 08:05', () => {
  const stopByPlan = () => confirmPlan({rows: []}, {continuations: {ramipril: false}});
  const listReminderTimes = async () => {
    await syncReminders(app.services);
    return app.device.getState().pendingNotifications.map(({date}) => date);
  };

  beforeEach(async () => {
    setTime('2027-01-11T07:00');
    await storeRamipril({hasFollowUpReminders: true});
    setTime('2027-01-11T08:05');
  });

  it('is stopped in Today, and not open', async () => {
    await stopByPlan();

    expect(
      await readDailyOverview(app.services.database, {date: TODAY, ...app.device.getState()}),
    ).toMatchObject({
      slots: [{doses: [{time: '08:00', status: 'ended'}]}],
      openDoses: [],
    });
  });

  it('loses its follow-up reminders', async () => {
    expect(await listReminderTimes()).toContainEqual(new Date('2027-01-11T08:15+01:00'));

    await stopByPlan();

    expect(await listReminderTimes()).toEqual([]);
  });
});
