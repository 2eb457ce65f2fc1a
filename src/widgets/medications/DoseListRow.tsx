import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../features/medications/doseFormat';
import type {Dose} from '../../features/medications/medication';
import type {DoseStatus} from '../../features/medications/today/doseStatus';
import type {LocalTime} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {StatusLabel} from './today/StatusLabel';

export type DoseLine = Dose & {time: LocalTime; status: DoseStatus};

type DoseListRowProps = {title: string; lines: DoseLine[]; onPress: () => void};

/** One day's doses with their states, as a single control. */
export const DoseListRow = ({title, lines, onPress}: DoseListRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {t: translateToday} = useTranslation('today');
  const entries = [...lines]
    .sort((first, second) => first.time.localeCompare(second.time))
    .map(line => ({
      doseText: `${line.time} · ${formatDose(line, t)}`,
      statusText: translateToday(`states.${line.status}`),
      status: line.status,
    }));
  const spokenText = entries.map(entry => `${entry.doseText}: ${entry.statusText}`).join(', ');

  return (
    <Touchable aria-label={`${title}, ${spokenText}`} onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="rowTitle">{title}</AppText>
        <Icon icon={ChevronRight} color="iconDecorative" size={20} />
      </View>
      {entries.map(({doseText, statusText, status}, index) => (
        <WrapRow key={index} style={styles.line}>
          <AppText color="textSecondary">{doseText}</AppText>
          <StatusLabel status={status} text={statusText} />
        </WrapRow>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: SPACING.row, paddingVertical: SPACING.card},
  heading: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  line: {justifyContent: 'space-between', rowGap: 0},
});
