import {readZonedTime} from '../../shared/datetime/zonedTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import type {Services} from '../core/services/services';
import {writeSetting} from '../core/settings/settingsRepository';
import {endMedication, resumeMedication, saveMedication} from '../medications/medicationActions';
import {assertClockIsPlausible} from '../medications/timeline/clockCheck';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';
import {PERIOD_TIMES_SETTING} from './periodTimes';
import {writePlanSource, writeSavedPlan} from './planRepository';
import {type PlanImport, readProfileRecords, reviewPlan} from './planReview';
import {findConfirmedStart, readFirstRegimen} from './rowStart';

/** Reviews the plan again inside the transaction, so saving twice adds nothing and stock is current. */
export const saveMedicationPlan = (
  {clock, database}: Services,
  planImport: PlanImport,
): Promise<void> =>
  database.runTransaction(async transaction => {
    const {plan, profile, times} = planImport;
    const now = readZonedTime(clock);
    const records = await readProfileRecords(transaction, profile.id, now);
    records.medications.forEach(stored => assertClockIsPlausible(stored, now.currentTime));
    const {rows, omissions} = reviewPlan(planImport, records, now);

    for (const {medication} of omissions.filter(({isContinued}) => !isContinued)) {
      await endMedication(transaction, medication.id, clock);
    }
    for (const {id, source} of records.medications) {
      if (source?.isListed && !rows.some(({stored}) => stored?.id === id)) {
        await writePlanSource(transaction, id, {...source, isListed: false});
      }
    }
    for (const review of rows) {
      const {row, dosingKey, stored, medication, change, isStrengthChanged} = review;
      const id = stored?.id ?? createRecordId();
      const regimen = stored
        ? medication.regimen
        : await readFirstRegimen(transaction, review, now);
      await saveMedication(transaction, {...medication, id, regimen}, clock, {
        isStrengthChanged,
        confirmedStart: findConfirmedStart(review, planImport.confirmedStarts),
      });
      if (stored && change === 'added') {
        await resumeMedication(transaction, id, clock);
      }
      await writePlanSource(transaction, id, {row, dosingKey, isListed: true});
    }
    await writeSavedPlan(transaction, profile.id, plan);
    await writeSetting(transaction, PERIOD_TIMES_SETTING, times);
    await writeSetting(transaction, ACTIVE_PROFILE_SETTING, profile.id);
  });
