import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {isSameRegimen, type Regimen} from '../../../features/medications/regimen/regimen';
import {SPACING} from '../../../shared/theme/metrics';
import {COMPACT_WIDTH, useScaledWidth} from '../../../shared/theme/useScaledWidth';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

/** `regimen` is the result of choosing the preset. */
export type Preset = {title: string; label?: string; regimen: Regimen};

type PresetChipsProps = {
  presets: Preset[];
  regimen: Regimen;
  minChipWidth?: `${number}%`;
  onChange: (regimen: Regimen) => void;
};

export const PresetChips = ({
  presets,
  regimen,
  minChipWidth = '22%',
  onChange,
}: PresetChipsProps): ReactElement => {
  const minWidth = useScaledWidth() < COMPACT_WIDTH ? '40%' : minChipWidth;
  return (
    <WrapRow role="radiogroup">
      {presets.map(preset => (
        <ChoiceChip
          key={preset.title}
          role="radio"
          title={preset.title}
          label={preset.label}
          isChecked={isSameRegimen(preset.regimen, regimen)}
          style={[styles.chip, {minWidth}]}
          onPress={() => onChange(preset.regimen)}
        />
      ))}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1, paddingHorizontal: SPACING.tight},
});
