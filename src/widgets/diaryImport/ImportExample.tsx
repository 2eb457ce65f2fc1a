import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatDiaryCells, listDiaryHeaders} from '../../features/diaries/diaryCsv';
import type {DiaryEntryContent, MeasurementType} from '../../features/diaries/diaryEntry';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {IMPORT_LIMITS} from '../../features/diaryImport/importFile';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

const EXAMPLE_VALUES = {
  bloodPressure: {type: 'bloodPressure', systolic: 128, diastolic: 82, pulse: 66},
  bloodSugar: {type: 'bloodSugar', glucoseMgPerDl: 95, context: 'fasting'},
  weight: {type: 'weight', weightKg: 72.4},
} as const;

type ImportExampleProps = {type: MeasurementType; glucoseUnit: GlucoseUnit};

export const ImportExample = ({type, glucoseUnit}: ImportExampleProps): ReactElement => {
  const {t} = useTranslation('reports');
  const options = useDiaryTextOptions(glucoseUnit);
  const entry: DiaryEntryContent = {
    ...EXAMPLE_VALUES[type],
    recordedAt: '2026-10-31T07:30',
    note: t('import.exampleNote'),
  };
  const cells = formatDiaryCells(entry, options);
  return (
    <>
      <SectionHeading title={t('import.example')} />
      <Card>
        {listDiaryHeaders(type, glucoseUnit, t).map((header, index) => (
          <WrapRow
            key={header}
            accessible
            aria-label={`${header}: ${cells[index]}`}
            style={styles.column}>
            <AppText variant="button">{header}</AppText>
            <AppText color="textSecondary">{cells[index]}</AppText>
          </WrapRow>
        ))}
      </Card>
      <Footnote text={t('import.limit', IMPORT_LIMITS)} />
    </>
  );
};

const styles = StyleSheet.create({
  column: {justifyContent: 'space-between', rowGap: 0},
});
