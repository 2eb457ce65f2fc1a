import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type Hue, HUE_NAMES, HUES} from '../../shared/theme/hues';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';

type ProfileColorPickerProps = {value: Hue; onChange: (hue: Hue) => void};

export const ProfileColorPicker = ({value, onChange}: ProfileColorPickerProps): ReactElement => {
  const {t} = useTranslation('profiles');
  const {colors} = useTheme();
  return (
    <View role="radiogroup" style={styles.grid}>
      {HUE_NAMES.map(hue => (
        <Touchable
          key={hue}
          role="radio"
          aria-label={t(`colors.${hue}`)}
          aria-checked={hue === value}
          onPress={() => onChange(hue)}
          style={styles.cell}>
          <View style={[styles.swatch, {backgroundColor: HUES[hue].fill}]}>
            {hue === value && (
              <View style={[styles.mark, {backgroundColor: colors.surface}]}>
                <Icon icon={Check} color="textPrimary" size={18} strokeWidth={2.5} />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.card},
  cell: {width: '25%', alignItems: 'center'},
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.full,
  },
  mark: {padding: SPACING.tight, borderRadius: RADIUS.full},
});
