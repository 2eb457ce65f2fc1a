import {isHarmlessAdvice} from '../../../src/features/medicationPlans/planRemarks';
import {buildRegimen} from '../../support/medicationBuilders';
import {BISOPROLOL, buildRow, buildSection, IBUPROFEN} from '../../support/planBuilders';
import {setUpPlanFixture, TODAY} from './planFixture';

const {
  savePlan,
  saveRow,
  confirmPlan,
  listQuestionKinds,
  readMedications,
  readReview,
  describeDoses,
} = setUpPlanFixture();

describe('isHarmlessAdvice', () => {
  it.each([
    '30 Min. vor dem Frühstück',
    'zu oder unmittelbar nach den Mahlzeiten',
    'WÄHREND DER MAHLZEIT',
    'nüchtern, mit einem Glas Wasser einnehmen',
    'unzerkaut schlucken',
    'nicht kauen!',
    'nicht mit Milch einnehmen',
    'Einstichstelle wechseln',
  ])('accepts "%s"', text => {
    expect(isHarmlessAdvice(text)).toBe(true);
  });

  it.each([
    'nicht einnehmen',
    'bitte nicht spritzen',
    'nicht einnehmen, nicht kauen',
    'nicht einnehmen oder kauen',
    'sonntags vor dem Essen',
    'nur zum Essen',
    '48 h nach dem Essen',
    '1x/Wo',
    'bis 3.2.',
    'bei Schmerzen',
    'on Mondays',
    'через день',
    '?',
  ])('refuses "%s"', text => {
    expect(isHarmlessAdvice(text)).toBe(false);
  });
});

describe.each(['jeden 2. Abend', 'q48h', 'derzeit nicht', 'bis zur OP', 'Nach Plan'])(
  'the advice "%s"',
  i => {
    const plan = {rows: [buildRow({i})]};

    it('is shown with the proposed schedule', async () => {
      expect((await readReview(plan)).rows).toMatchObject([
        {
          remarks: [i],
          questions: [{kind: 'proposedSchedule', regimen: {phases: [{kind: 'daily'}]}}],
        },
      ]);
    });

    it('gives no dose without a decision', async () => {
      await savePlan(plan);

      expect(await describeDoses('2027-01-18')).toEqual([]);
    });
  },
);

it('schedules a row once its advice is confirmed', async () => {
  await confirmPlan({rows: [buildRow({i: 'Diät einhalten'})]});

  expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 1']);
});

it.each([
  ['Diät einhalten', []],
  ['derzeit nicht', ['proposedSchedule']],
])('after "Diät einhalten" was confirmed, asks about "%s": %j', async (i, expectedKinds) => {
  await confirmPlan({rows: [buildRow({i: 'Diät einhalten'})]});

  expect(await listQuestionKinds({rows: [buildRow({i})]})).toEqual(expectedKinds);
});

it.each([
  {x: 'für 5 Tage'},
  {du: undefined, dud: 'Tbl./Woche'},
  {wo: 1, i: 'alle 2 Wochen'},
  {a: 'Ramipril (bei Bedarf)'},
  {r: 'bei Schmerzen'},
])('asks about a row with %j', async attributes => {
  expect(await listQuestionKinds({rows: [buildRow(attributes)]})).toEqual(['proposedSchedule']);
});

it.each([{c: 411}, {c: 423}, {c: 424}, {c: 499}, {t: 'Vor der Operation'}])(
  'asks about a row in the section %j',
  async section => {
    const sections = [buildSection([buildRow()], section)];

    expect(await listQuestionKinds({sections})).toEqual(['proposedSchedule']);
  },
);

describe('a note', () => {
  const [firstRow, secondRow] = [BISOPROLOL, IBUPROFEN].map(({id}) => buildRow({p: id}));

  it.each([
    ['below it', [firstRow, secondRow, buildRow(), '<X t="Mit Wasser"/><X t="Nur sonntags"/>']],
    ['above it', [firstRow, secondRow, '<X t="Nur sonntags"/>', buildRow()]],
    ['that introduces it', [firstRow, firstRow, '<X t="Nur sonntags:"/>', secondRow, buildRow()]],
  ])('%s is a remark of the last row, but not of the first', async (_position, rows) => {
    const review = await readReview({rows});

    expect(review.rows[0].remarks).toEqual([]);
    expect(review.rows.at(-1).remarks).toEqual([expect.stringContaining('Nur sonntags')]);
  });

  it('in another section is a remark of the medicine that it names', async () => {
    const sections = [
      buildSection([buildRow(), firstRow]),
      buildSection(['<X t="Ramipril pausieren"/>'], {c: 421}),
    ];

    expect((await readReview({sections})).rows).toMatchObject([
      {remarks: ['Ramipril pausieren']},
      {remarks: []},
    ]);
  });
});

describe('a reason', () => {
  it.each(['Schlaganfallprophylaxe', 'Menopause'])(
    '"%s" does not hold the schedule back',
    async r => {
      await saveRow({r});

      expect(await describeDoses()).toEqual(['11 08:00 1']);
    },
  );

  it("keeps the user's schedule when it is reworded", async () => {
    const regimen = buildRegimen({times: ['19:00'], startDate: TODAY});
    await savePlan({rows: [buildRow({t: 'nach Plan', r: 'Blutdruck'})]}, {edits: {0: {regimen}}});

    await saveRow({t: 'nach Plan', r: 'bei Bluthochdruck'});

    expect(await readMedications()).toMatchObject([
      {reason: 'bei Bluthochdruck', intakeTimes: [{time: '19:00'}]},
    ]);
  });
});

it('schedules an untitled section after the as-needed section', async () => {
  await savePlan({
    sections: [buildSection([buildRow({p: IBUPROFEN.id})], {c: 411}), buildSection([buildRow()])],
  });

  expect(await describeDoses()).toEqual(['11 08:00 1']);
});
