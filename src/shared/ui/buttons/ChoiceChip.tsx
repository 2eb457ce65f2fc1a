import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from './Touchable';

type ChoiceChipProps = {
  title: string;
  label?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export const ChoiceChip = ({
  title,
  label = title,
  role,
  isChecked,
  style,
  onPress,
}: ChoiceChipProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.chip,
        {backgroundColor: isChecked ? colors.accent : colors.surfaceMuted},
        style,
      ]}>
      {isChecked && <Icon icon={Check} color="textOnFill" size={16} strokeWidth={2} />}
      <AppText variant="button" color={isChecked ? 'textOnFill' : 'textPrimary'}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.chip,
    borderRadius: RADIUS.control,
  },
});
