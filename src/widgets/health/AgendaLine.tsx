import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type AgendaSlot, listSlotItems} from '../../features/health/agenda';
import {getGroupStatus} from '../../features/medications/today/doseStatus';
import {formatSlotTitle} from '../../features/medications/today/doseText';
import {joinTexts} from '../../shared/text/joinTexts';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {useScaledWidth} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {STATUS_STYLES, StatusLabel} from '../medications/today/StatusLabel';

/** Below this scaled width, the title moves under the time. */
const MIN_INLINE_WIDTH = 280;

type AgendaLineProps = {slot: AgendaSlot};

/** One time of day on one line, however many medicines it has. */
export const AgendaLine = ({slot}: AgendaLineProps): ReactElement => {
  const {t, i18n} = useTranslation('diaries');
  const {colors} = useTheme();
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  const status = getGroupStatus(listSlotItems(slot));
  const titles = [
    slot.doses.length > 0 && formatSlotTitle(slot.doses, i18n),
    ...slot.measurements.map(({diaryType}) => t(`types.${diaryType}`)),
  ];
  return (
    <View style={isInline ? styles.line : styles.stack}>
      <View style={[styles.chip, {backgroundColor: colors[STATUS_STYLES[status].tint]}]}>
        <StatusLabel status={status} text={slot.time} />
      </View>
      <AppText variant="button" numberOfLines={isInline ? 1 : undefined}>
        {joinTexts(titles, ', ')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.chip},
  chip: {minWidth: 72, paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS.full},
  stack: {alignItems: 'flex-start'},
});
