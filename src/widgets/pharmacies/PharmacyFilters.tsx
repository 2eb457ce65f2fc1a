import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {formatInstant} from '../../features/pharmacies/pharmacyFormat';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {SPACING} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/buttons/Chip';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {EmergencyNumbers} from './EmergencyNumbers';
import {LaterTimeForm} from './LaterTimeForm';

type PharmacyFiltersProps = {
  isFiltered: boolean;
  laterTime: Date | null;
  onChangeFilter: (isFiltered: boolean) => void;
  onChangeLaterTime: (laterTime: Date | null) => void;
};

export const PharmacyFilters = ({
  isFiltered,
  laterTime,
  onChangeFilter,
  onChangeLaterTime,
}: PharmacyFiltersProps): ReactElement => {
  const context = useFormatContext();
  const [openSheet, setOpenSheet] = useState<'time' | 'emergency' | null>(null);
  const {t} = context;
  const time = laterTime && formatInstant(laterTime, context);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}>
        <ChoiceChip
          role="checkbox"
          title={t(time ? 'filter.later' : 'filter.now')}
          isChecked={isFiltered}
          style={styles.chip}
          onPress={() => onChangeFilter(!isFiltered)}
        />
        <Chip
          icon={Clock}
          title={time ?? t('time.later')}
          aria-label={time ? t('time.change', {time}) : t('time.choose')}
          variant={time ? 'selected' : 'neutral'}
          style={styles.chip}
          onPress={() => setOpenSheet('time')}
        />
        <Chip
          icon={Siren}
          title={t('emergency.shortTitle')}
          aria-label={t('emergency.title')}
          variant="danger"
          style={styles.chip}
          onPress={() => setOpenSheet('emergency')}
        />
      </ScrollView>
      <Sheet title={t('time.title')} isOpen={openSheet === 'time'} onClose={closeSheet}>
        <LaterTimeForm
          laterTime={laterTime}
          onChange={newTime => {
            closeSheet();
            onChangeLaterTime(newTime);
          }}
        />
      </Sheet>
      <Sheet title={t('emergency.title')} isOpen={openSheet === 'emergency'} onClose={closeSheet}>
        <EmergencyNumbers />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  chip: {paddingHorizontal: SPACING.gutter},
  chips: {gap: SPACING.chip, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.chip},
});
