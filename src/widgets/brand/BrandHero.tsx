import {type ReactElement, useId} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {HUES} from '../../shared/theme/hues';
import {SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {LogoMark} from './LogoMark';

const PATCHES = [
  {cx: '0%', cy: '10%', r: 190},
  {cx: '100%', cy: '0%', r: 120},
  {cx: '95%', cy: '95%', r: 180},
];

type BrandHeroProps = {style?: StyleProp<ViewStyle>};

export const BrandHero = ({style}: BrandHeroProps): ReactElement => {
  const {LinearGradient} = useDependencies();
  const {gradients} = useTheme();
  const patchId = useId();

  return (
    <View accessible role="img" aria-label="Apobell" style={[styles.hero, style]}>
      <LinearGradient
        colors={gradients.hero}
        start={{x: 0, y: 1}}
        end={{x: 1, y: 0}}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={patchId}>
              <Stop offset="0" stopColor={HUES.magenta.fill} stopOpacity={0.5} />
              <Stop offset="0.55" stopColor={HUES.magenta.fill} stopOpacity={0.18} />
              <Stop offset="1" stopColor={HUES.magenta.fill} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {PATCHES.map(patch => (
            <Circle key={patch.cx} {...patch} fill={`url(#${patchId})`} />
          ))}
        </Svg>
      </View>
      <View style={styles.logo}>
        <LogoMark size={84} />
        <AppText
          variant="pageTitle"
          color="textOnGradient"
          allowFontScaling={false}
          style={styles.wordmark}>
          Apobell
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {justifyContent: 'center', overflow: 'hidden'},
  logo: {alignItems: 'center', gap: SPACING.tight, padding: SPACING.section},
  wordmark: {fontSize: 36, lineHeight: 44, letterSpacing: -1},
});
