import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_FONT_SCALE} from '../../theme/typography';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';
import {ClearButton} from './ClearButton';
import {FieldInput} from './FieldInput';
import {FieldPill} from './FieldPill';

/** The placeholder is the field's only visible label, and it cannot wrap. */
const MAX_PLACEHOLDER_SCALE = 1.25;

type SearchFieldProps = {
  label: string;
  value: string;
  maxLength?: number;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
};

export const SearchField = ({label, ...inputProps}: SearchFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldPill isFocused={isFocused}>
      <Decoration>
        <View style={styles.icon}>
          <Icon icon={Search} />
        </View>
      </Decoration>
      <FieldInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={inputProps.value === '' ? MAX_PLACEHOLDER_SCALE : MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <ClearButton fieldLabel={label} onPress={() => inputProps.onChangeText('')} />
      )}
    </FieldPill>
  );
};

const styles = StyleSheet.create({
  icon: {marginLeft: 10, marginRight: -6},
});
