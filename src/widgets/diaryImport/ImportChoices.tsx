import {DATE_ORDERS} from '@apobell/contract/csv/dateCell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GLUCOSE_CONTEXTS} from '../../features/diaries/definitions/bloodSugar';
import {getImportFormat} from '../../features/diaries/diaryDefinitions';
import type {ImportPreview, ImportRequest} from '../../features/diaryImport/importPreview';
import type {ImportDefaults} from '../../features/diaryImport/readingValidation';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {DiaryAvatar} from '../diaries/DiaryAvatar';
import {QuestionCard} from './QuestionCard';

type ImportChoicesProps = {preview: ImportPreview; onChange: (request: ImportRequest) => void};

/** Asks what the file leaves open: the diaries, units, date order and context. */
export const ImportChoices = ({preview, onChange}: ImportChoicesProps): ReactElement => {
  const {t} = useTranslation(['diaryImport', 'diaries']);
  const {request, diaries} = preview;
  const {defaults, includedTypes} = request;
  const changeDefaults = (changes: Partial<ImportDefaults>): void =>
    onChange({...request, defaults: {...defaults, ...changes}});

  return (
    <>
      {diaries.some(({type}) => type !== request.diary.type) && (
        <RowGroup>
          {diaries.map(({type, readingCount, isIncluded}) => (
            <SwitchRow
              key={type}
              leading={<DiaryAvatar type={type} />}
              title={t(`diaries:types.${type}`)}
              subtitle={t('readingCount', {count: readingCount})}
              isOn={includedTypes[type] ?? isIncluded}
              onChange={isOn =>
                onChange({...request, includedTypes: {...includedTypes, [type]: isOn}})
              }
            />
          ))}
        </RowGroup>
      )}
      {diaries
        .filter(diary => diary.needsUnit)
        .map(({type}) => (
          <QuestionCard
            key={type}
            question={t('questions.unit', {diary: t(`diaries:types.${type}`)})}
            options={getImportFormat(type).units.map(({name}) => ({value: name, title: name}))}
            value={defaults.unitNames[type]}
            onChange={name => changeDefaults({unitNames: {...defaults.unitNames, [type]: name}})}
          />
        ))}
      {preview.needsDateOrder && (
        <QuestionCard
          question={t('questions.dateOrder')}
          options={DATE_ORDERS.map(value => ({value, title: t(`dateOrders.${value}`)}))}
          value={defaults.dateOrder}
          onChange={dateOrder => changeDefaults({dateOrder})}
        />
      )}
      {preview.lacksContext && (
        <QuestionCard
          question={t('questions.context')}
          options={[
            {value: null, title: t('diaries:values.notSpecified')},
            ...GLUCOSE_CONTEXTS.map(value => ({value, title: t(`diaries:contexts.${value}`)})),
          ]}
          value={defaults.context}
          onChange={context => changeDefaults({context})}
        />
      )}
    </>
  );
};
