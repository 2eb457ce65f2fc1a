import {
  type MedicationPlan,
  MedicationPlanError,
  type MedicationPlanPage,
  type PlanRow,
} from './medicationPlan';

const getPlanKey = ({planId, pageCount, patient}: MedicationPlanPage): string =>
  JSON.stringify([planId, pageCount, patient]);

/** Returns the pages sorted by number, each once. Throws for a page of another plan. */
export const addPlanPage = <Page extends MedicationPlanPage>(pages: Page[], page: Page): Page[] => {
  if (pages.length > 0 && getPlanKey(pages[0]) !== getPlanKey(page)) {
    throw new MedicationPlanError(
      'otherPlan',
      `page must have the id, page count and patient of plan ${pages[0].planId}, received a page of ${page.planId}`,
    );
  }
  return [...pages.filter(({pageNumber}) => pageNumber !== page.pageNumber), page].sort(
    (first, second) => first.pageNumber - second.pageNumber,
  );
};

/** Joins all pages of one plan, given in any order. */
export const assemblePlan = (unsortedPages: MedicationPlanPage[]): MedicationPlan => {
  const pages = unsortedPages.reduce<MedicationPlanPage[]>(addPlanPage, []);
  const {patient, issuer, issuedAt, pageCount} = pages[0];
  if (pages.length !== pageCount) {
    throw new Error(`unsortedPages must hold all ${pageCount} pages, received ${pages.length}`);
  }
  const rows: PlanRow[] = [];
  for (const page of pages) {
    // Only a page's first section can continue the previous page's without repeating its heading.
    let continuedTitle = rows.at(-1)?.sectionTitle;
    for (const row of page.rows) {
      continuedTitle = row.sectionTitle === undefined ? continuedTitle : undefined;
      rows.push({...row, sectionTitle: row.sectionTitle ?? continuedTitle});
    }
  }
  const notesByKey = new Map(
    pages.flatMap(page => page.patientNotes).map(note => [`${note.kind} ${note.value}`, note]),
  );
  return {patient, issuer, issuedAt, rows, patientNotes: [...notesByKey.values()]};
};
