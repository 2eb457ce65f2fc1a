import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatInstant, formatWeekdayAndTime} from '../../features/pharmacies/pharmacyFormat';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {SPACING} from '../../shared/theme/metrics';
import {REGULAR_WIDTH, useScaledWidth} from '../../shared/theme/useScaledWidth';
import {Chip} from '../../shared/ui/buttons/Chip';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {EmergencyNumbers} from './EmergencyNumbers';
import {LaterTimeForm} from './LaterTimeForm';

/** The bar does not scroll, so larger chips would take the list's height. */
const MAX_CHIP_SCALE = 1.3;
/** Below this scaled width, only shorter chips fit on one line. */
const MIN_FULL_CHIP_WIDTH = 280;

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
  const scaledWidth = useScaledWidth();
  const isNarrow = scaledWidth < REGULAR_WIDTH;
  const isCompact = scaledWidth < MIN_FULL_CHIP_WIDTH;
  const chipStyle = isCompact ? styles.compactChip : styles.chip;
  const [openSheet, setOpenSheet] = useState<'time' | 'emergency' | null>(null);
  const {t} = context;
  const time = laterTime && formatInstant(laterTime, context);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.bar}>
      <WrapRow style={styles.chips}>
        <ChoiceChip
          role="checkbox"
          title={t(time || isCompact ? 'filter.later' : 'filter.now')}
          isChecked={isFiltered}
          maxFontScale={MAX_CHIP_SCALE}
          style={chipStyle}
          onPress={() => onChangeFilter(!isFiltered)}
        />
        <Chip
          icon={isNarrow ? undefined : Clock}
          title={laterTime ? formatWeekdayAndTime(laterTime, context) : t('time.later')}
          aria-label={time ? t('time.change', {time}) : t('time.choose')}
          variant={time ? 'selected' : 'neutral'}
          maxFontScale={MAX_CHIP_SCALE}
          style={chipStyle}
          onPress={() => setOpenSheet('time')}
        />
      </WrapRow>
      {isNarrow ? (
        <IconButton
          icon={Siren}
          label={t('emergency.title')}
          color="danger"
          background="dangerTint"
          onPress={() => setOpenSheet('emergency')}
        />
      ) : (
        <Chip
          icon={Siren}
          title={t('emergency.shortTitle')}
          aria-label={t('emergency.title')}
          variant="danger"
          maxFontScale={MAX_CHIP_SCALE}
          style={chipStyle}
          onPress={() => setOpenSheet('emergency')}
        />
      )}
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
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter},
  chip: {paddingHorizontal: 10},
  compactChip: {paddingHorizontal: 7},
  chips: {flex: 1, padding: SPACING.chip, paddingLeft: SPACING.gutter},
});
