import {MAX_QUERY_LENGTH} from '@apobell/contract/fields';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {PlaceInput} from '../../features/pharmacies/usePlaceInput';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import {SPACING} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout/Gutter';

type PlaceSearchBarProps = {placeInput: PlaceInput; positionControls: PositionControls};

export const PlaceSearchBar = ({
  placeInput,
  positionControls,
}: PlaceSearchBarProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const usesPosition = placeInput.text === '' && positionControls.position.kind === 'located';
  return (
    <Gutter style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={t('search.label')}
          value={placeInput.text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={placeInput.changeText}
          onSubmitEditing={() => placeInput.setIsSubmitted(true)}
        />
      </View>
      <IconButton
        icon={usesPosition ? LocateFixed : Locate}
        label={t('position.use')}
        color={usesPosition ? 'accent' : 'textSecondary'}
        background="surfaceMuted"
        onPress={() => {
          Keyboard.dismiss();
          placeInput.changeText('');
          positionControls.requestPosition();
        }}
      />
    </Gutter>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: SPACING.chip},
  field: {flex: 1},
});
