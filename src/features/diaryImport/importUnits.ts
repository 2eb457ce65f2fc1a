import type {ImportUnit} from '../diaries/definitions/importFormat';
import {getImportFormat} from '../diaries/diaryDefinitions';
import type {MeasurementType} from '../diaries/diaryEntry';

export const findUnit = (type: MeasurementType, text: string): ImportUnit | undefined =>
  getImportFormat(type).units.find(unit => unit.pattern.test(text));
