import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {RootScreenProps} from '../../features/navigation/routes';
import {useProfileForm} from '../../features/profiles/useProfileForm';
import {useSaveProfile} from '../../features/profiles/useSaveProfile';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {KEYBOARD_CLEARANCE} from '../../shared/ui/layout/ScrollScreen';
import {BrandHero} from '../../widgets/brand/BrandHero';
import {GradientStatusBar} from '../../widgets/brand/GradientStatusBar';

export const OnboardingScreen = ({navigation}: RootScreenProps<'Onboarding'>): ReactElement => {
  const {t} = useTranslation(['profiles', 'pharmacies']);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {control, handleSubmit} = useProfileForm();
  const creation = useSaveProfile();
  const submitForm = handleSubmit(details => creation.mutate(details));
  const surface = {backgroundColor: colors.surface};

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={surface}
      contentContainerStyle={styles.page}>
      <GradientStatusBar />
      <BrandHero style={[styles.hero, {paddingTop: insets.top}]} />
      <View style={[styles.panel, surface, {paddingBottom: insets.bottom + SPACING.gutter}]}>
        <AppText role="heading" variant="pageTitle" isCentered>
          {t('onboarding.title')}
        </AppText>
        <AppText variant="value" color="textSecondary" isCentered>
          {t('onboarding.subtitle')}
        </AppText>
        <Button
          title={t('pharmacies:findNow')}
          icon={MapPin}
          variant="tinted"
          onPress={() => navigation.navigate('PharmacyFinder')}
        />
        <AppText isCentered>{t('onboarding.disclaimer')}</AppText>
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          hint={t('onboarding.nameHint')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <View>
          <Button title={t('onboarding.start')} isBusy={creation.isBusy} onPress={submitForm} />
          <Button
            title={t('onboarding.restore')}
            variant="link"
            onPress={() => navigation.navigate('BackupRestore')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  hero: {flexGrow: 1, paddingBottom: RADIUS.card},
  panel: {
    gap: SPACING.gutter,
    marginTop: -RADIUS.card,
    paddingTop: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});
