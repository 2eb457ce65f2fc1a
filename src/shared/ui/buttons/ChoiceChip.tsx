import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Chip} from './Chip';

type ChoiceChipProps = {
  title: string;
  label?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export const ChoiceChip = ({
  title,
  label = title,
  role,
  isChecked,
  maxFontScale,
  style,
  onPress,
}: ChoiceChipProps): ReactElement => (
  <Chip
    role={role}
    aria-label={label}
    aria-checked={isChecked}
    title={title}
    variant={isChecked ? 'selected' : 'neutral'}
    icon={isChecked ? Check : undefined}
    maxFontScale={maxFontScale}
    style={style}
    onPress={onPress}
  />
);
