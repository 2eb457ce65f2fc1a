import Plus from 'lucide-react-native/icons/plus';
import {Fragment, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  getDiaryDefinition,
  listFields,
  type NamedField,
} from '../../../features/diaries/diaryDefinitions';
import {createEmptyInputs} from '../../../features/diaries/form/diaryFormValues';
import type {
  DiaryFormControl,
  DiaryFormSubject,
} from '../../../features/diaries/form/useDiaryEntryForm';
import {Button} from '../../../shared/ui/buttons/Button';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {Card} from '../../../shared/ui/layout/Card';
import {Gutter} from '../../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {ReadingField} from './ReadingField';

type ReadingCardsProps = {control: DiaryFormControl; subject: DiaryFormSubject};

export const ReadingCards = ({control, subject}: ReadingCardsProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {fields: readings, append, remove} = useFieldArray({control, name: 'readings'});
  const {type} = subject.diary;
  const definition = getDiaryDefinition(type);
  const fields = listFields(type);
  const cards = definition.formCards.map(names =>
    names.flatMap(name => fields.filter(field => field.name === name)),
  );
  const isNewEntry = subject.entry === null;
  const canAddReading =
    isNewEntry &&
    definition.kind === 'measurement' &&
    readings.length < (definition.maxReadingCount ?? 1);

  const renderCard = (cardFields: NamedField[], readingIndex: number): ReactElement => {
    const renderField = (field: NamedField): ReactElement => (
      <ReadingField
        key={field.name}
        control={control}
        subject={subject}
        readingIndex={readingIndex}
        field={field}
        autoFocus={isNewEntry && field === fields[0]}
      />
    );
    const numberFields = cardFields.filter(field => field.control.kind === 'number');
    return (
      <Card key={cardFields[0].name}>
        {numberFields.length > 0 && (
          <FieldRow minFieldWidth={150}>{numberFields.map(renderField)}</FieldRow>
        )}
        {cardFields.filter(field => !numberFields.includes(field)).map(renderField)}
      </Card>
    );
  };

  return (
    <>
      {readings.map(({id}, index) => (
        <Fragment key={id}>
          {index > 0 && (
            <SectionHeading
              title={t('form.reading', {number: index + 1})}
              action={{
                title: t('form.remove'),
                label: t('form.removeReading', {number: index + 1}),
                onPress: () => remove(index),
              }}
            />
          )}
          {cards.map(cardFields => renderCard(cardFields, index))}
        </Fragment>
      ))}
      {canAddReading && (
        <Gutter>
          <Button
            variant="tinted"
            icon={Plus}
            title={t('form.addReading')}
            onPress={() => append(createEmptyInputs(type), {shouldFocus: false})}
          />
        </Gutter>
      )}
    </>
  );
};
