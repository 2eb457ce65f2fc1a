import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../Icon';
import {ClearButton} from './ClearButton';
import {FieldInput} from './FieldInput';
import {FieldPill} from './FieldPill';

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
      <View style={styles.icon}>
        <Icon icon={Search} />
      </View>
      <FieldInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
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
