import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ChangeStart, DayPlan, RegimenChange} from '../../features/medications/regimenChange';
import {RADIUS} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {type DoseLine, DoseListRow} from './DoseListRow';

const CHANGE_STARTS: ChangeStart[] = ['tomorrow', 'today'];

const listPlanLines = ({keptDoses, addedDoses}: DayPlan): DoseLine[] => [
  ...keptDoses.map((dose): DoseLine => ({...dose, state: dose.log?.state ?? 'due'})),
  ...addedDoses.map((dose): DoseLine => ({...dose, state: 'due'})),
];

type ChangeStartSheetProps = {
  change: RegimenChange;
  isOpen: boolean;
  onSelect: (changeStart: ChangeStart) => void;
  onClose: () => void;
};

/** Shows today's doses under each choice, so that none is added or dropped unnoticed. */
export const ChangeStartSheet = ({
  change,
  isOpen,
  onSelect,
  onClose,
}: ChangeStartSheetProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {colors} = useTheme();
  return (
    <Sheet title={t('change.title')} isOpen={isOpen} onClose={onClose}>
      <AppText color="textSecondary" isCentered>
        {t('change.message')}
      </AppText>
      {CHANGE_STARTS.map(changeStart => (
        <View key={changeStart} style={[styles.option, {backgroundColor: colors.surfaceMuted}]}>
          <DoseListRow
            title={t(`change.${changeStart}`)}
            lines={listPlanLines(change.plans[changeStart])}
            emptyText={t('change.noDose')}
            onPress={() => {
              onClose();
              onSelect(changeStart);
            }}
          />
        </View>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {borderRadius: RADIUS.control},
});
