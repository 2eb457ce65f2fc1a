import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../features/medications/doseFormat';
import {listDayLines, mergeEqualLines} from '../../features/pillBox/gridLines';
import type {WeekRow} from '../../features/pillBox/weekPlan';
import {SPACING} from '../../shared/theme/metrics';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {MedicationAvatar} from '../medications/MedicationAvatar';
import {CompartmentGrid} from './CompartmentGrid';
import {RowRemarks} from './RowRemarks';

type WeekRowSectionProps = {title: string; rows: WeekRow[]};

export const WeekRowSection = ({title, rows}: WeekRowSectionProps): ReactNode => {
  const {t, i18n} = useTranslation('pillBox');
  const {t: tMedication} = useTranslation('medications');
  return (
    rows.length > 0 && (
      <>
        <SectionHeading title={title} />
        <RowGroup>
          {rows.map(row => (
            <View key={row.id}>
              <RowLayout
                leading={<MedicationAvatar medication={row.medication} size={40} />}
                title={row.medication.name}
                subtitle={t('total', {dose: formatDose(row.total, tMedication)})}
              />
              <View style={styles.doses}>
                <CompartmentGrid lines={mergeEqualLines(listDayLines(row, i18n))} />
                <RowRemarks row={row} />
              </View>
            </View>
          ))}
        </RowGroup>
      </>
    )
  );
};

const styles = StyleSheet.create({
  doses: {
    gap: SPACING.chip,
    marginTop: -SPACING.chip,
    paddingHorizontal: SPACING.row,
    paddingBottom: SPACING.card,
  },
});
