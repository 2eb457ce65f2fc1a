import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LICENSED_PACKAGES} from '../../features/legal/licences';
import type {TabScreenProps} from '../../features/navigation/routes';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Screen} from '../../shared/ui/layout/Screen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

export const LicencesScreen = ({navigation}: TabScreenProps<'Licences'>): ReactElement => {
  const {t} = useTranslation('legal');
  return (
    <Screen title={t('licences.title')} background="surface">
      <FlashList
        data={LICENSED_PACKAGES}
        keyExtractor={({name}) => name}
        ListHeaderComponent={<Footnote text={t('licences.introduction')} />}
        renderItem={({item: {name, licence}}) => (
          <ActionRow
            title={name}
            subtitle={licence}
            onPress={() => navigation.navigate('LicenceText', {packageName: name})}
          />
        )}
      />
    </Screen>
  );
};
