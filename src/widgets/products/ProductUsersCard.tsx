import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ProductUser} from '../../features/medications/useProductUsers';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ProfileAvatar} from '../profiles/ProfileAvatar';

type ProductUsersCardProps = {users: ProductUser[]};

export const ProductUsersCard = ({users}: ProductUsersCardProps): ReactElement => {
  const {t} = useTranslation('products');
  const labels = users.map(({profile: {name}, isPaused}) =>
    isPaused ? t('detail.paused', {name}) : name,
  );
  return (
    <Card accessible aria-label={`${t('detail.takenBy')} ${labels.join(', ')}`}>
      <AppText color="textSecondary">{t('detail.takenBy')}</AppText>
      <WrapRow style={styles.users}>
        {users.map(({profile}, index) => (
          <View key={profile.id} style={styles.user}>
            <ProfileAvatar profile={profile} />
            <AppText variant="rowTitle">{labels[index]}</AppText>
          </View>
        ))}
      </WrapRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  users: {columnGap: SPACING.row},
  user: {flexDirection: 'row', alignItems: 'center', gap: SPACING.chip, maxWidth: '100%'},
});
