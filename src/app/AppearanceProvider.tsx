import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';

import {LANGUAGE_SETTING, THEME_SETTING} from '../features/core/settings/appearanceSettings';
import {useSetting} from '../features/core/settings/useSetting';
import {resolveLanguage} from '../features/localisation/i18n';
import {useDependencies} from '../shared/dependencies/DependenciesContext';
import {COLORS} from '../shared/theme/colors';
import {ColorSchemeContext} from '../shared/theme/ThemeContext';

/** Applies the language and theme settings, which follow the phone by default. */
export const AppearanceProvider = ({children}: PropsWithChildren): ReactElement => {
  const {i18n} = useTranslation();
  const {locale, systemAppearance} = useDependencies();
  const language = resolveLanguage(useSetting(LANGUAGE_SETTING), locale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSetting(THEME_SETTING);
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  useEffect(() => {
    systemAppearance.setColorScheme(theme);
  }, [systemAppearance, theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.page, {backgroundColor: COLORS[colorScheme].background}]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
});
