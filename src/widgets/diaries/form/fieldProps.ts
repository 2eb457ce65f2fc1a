import type {NamedField} from '../../../features/diaries/diaryDefinitions';
import type {DiaryFormControl} from '../../../features/diaries/form/useDiaryEntryForm';

export type FieldControlProps = {
  control: DiaryFormControl;
  name: `readings.${number}.${NamedField['name']}`;
  label: string;
  hint?: string;
};
