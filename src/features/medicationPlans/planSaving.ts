import {getCurrentLocalDateTime, readZonedTime} from '../../shared/datetime/zonedTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import type {Services} from '../core/services/services';
import {writeSetting} from '../core/settings/settingsRepository';
import {endMedication, resumeMedication, saveMedication} from '../medications/medicationActions';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';
import {PERIOD_TIMES_SETTING} from './periodTimes';
import {writePlanSource, writeSavedPlan} from './planRepository';
import {type PlanImport, readProfileRecords, reviewPlan} from './planReview';

/** Reviews the plan again inside the transaction, so saving twice adds nothing and stock is current. */
export const saveMedicationPlan = (
  {clock, database}: Services,
  planImport: PlanImport,
): Promise<void> =>
  database.runTransaction(async transaction => {
    const {plan, profile, times} = planImport;
    const records = await readProfileRecords(transaction, profile.id, readZonedTime(clock));
    const now = getCurrentLocalDateTime(clock);
    const {rows, omissions} = reviewPlan(planImport, records, now.date);
    const endedOmissions = omissions.filter(({isContinued}) => !isContinued);

    for (const {medication} of endedOmissions) {
      await endMedication(transaction, medication.id, clock);
    }
    for (const {id, source} of records.medications) {
      if (source?.isListed && !rows.some(({stored}) => stored?.id === id)) {
        await writePlanSource(transaction, id, {...source, isListed: false});
      }
    }
    for (const {row, dosingKey, stored, medication, change} of rows) {
      const id = stored?.id ?? createRecordId();
      // A new row may replace an ended one whose earlier doses were already taken today.
      const startsNow =
        !stored && endedOmissions.length > 0 && medication.regimen.startDate === now.date;
      const regimen = startsNow ? {...medication.regimen, startTime: now.time} : medication.regimen;
      await saveMedication(transaction, {...medication, id, regimen}, clock);
      if (stored && change === 'added') {
        await resumeMedication(transaction, id, clock);
      }
      await writePlanSource(transaction, id, {row, dosingKey, isListed: true});
    }
    await writeSavedPlan(transaction, profile.id, plan);
    await writeSetting(transaction, PERIOD_TIMES_SETTING, times);
    await writeSetting(transaction, ACTIVE_PROFILE_SETTING, profile.id);
  });
