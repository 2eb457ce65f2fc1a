import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatQuantity, formatUnit} from '../../../features/medications/doseFormat';
import type {DoseUnit} from '../../../features/medications/medication';
import {SPACING} from '../../../shared/theme/metrics';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import type {FieldProps} from '../../../shared/ui/fields/FieldFrame';
import {TextField} from '../../../shared/ui/fields/TextField';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

const COMMON_PACK_SIZES = ['20', '30', '50', '100'];

type PackAmountFieldProps = FieldProps & {
  unit: DoseUnit;
  value: string;
  onChangeText: (text: string) => void;
};

export const PackAmountField = ({unit, ...fieldProps}: PackAmountFieldProps): ReactElement => {
  const {t} = useTranslation('medications');
  return (
    <>
      <TextField {...fieldProps} unit={formatUnit(unit, 2, t)} keyboardType="decimal-pad" />
      <WrapRow role="radiogroup">
        {COMMON_PACK_SIZES.map(size => (
          <ChoiceChip
            key={size}
            role="radio"
            title={size}
            label={formatQuantity({amount: Number(size), unit}, t)}
            isChecked={fieldProps.value === size}
            style={styles.chip}
            onPress={() => fieldProps.onChangeText(size)}
          />
        ))}
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1, minWidth: '22%', paddingHorizontal: SPACING.tight},
});
