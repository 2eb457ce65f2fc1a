import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, useId} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {type Hue, HUE_NAMES, HUES} from '../theme/hues';
import {useTheme} from '../theme/ThemeContext';
import {FONTS} from '../theme/typography';

const SHAPES = {
  circle: 'M24 1a23 23 0 1 0 0 46a23 23 0 0 0 0-46Z',
  square: 'M16 2h16q14 0 14 14v16q0 14-14 14H16Q2 46 2 32V16Q2 2 16 2Z',
  diamond: 'M16 5q8-8 16 0l11 11q8 8 0 16L32 43q-8 8-16 0L5 32q-8-8 0-16Z',
  hexagon: 'M19 2q5-3 10 0l12 7q5 3 5 8v14q0 5-5 8l-12 7q-5 3-10 0L7 39q-5-3-5-8V17q0-5 5-8Z',
  leaf: 'M24 2h16q6 0 6 6v16a22 22 0 0 1-22 22H8q-6 0-6-6V24A22 22 0 0 1 24 2Z',
  drop: 'M8 2h16A22 22 0 1 1 2 24V8q0-6 6-6Z',
  clover:
    'M24 5A13.5 13.5 0 0 1 43 24A13.5 13.5 0 0 1 24 43A13.5 13.5 0 0 1 5 24A13.5 13.5 0 0 1 24 5Z',
  triangle: 'M14 10q10-16 20 0l11 19q8 16-10 16H13q-18 0-10-16Z',
};

type Shape = keyof typeof SHAPES;

const SHAPE_NAMES = Object.keys(SHAPES) as Shape[];

type AvatarProps = {
  /** Its first two letters are shown unless there is an `icon`. */
  name?: string;
  icon?: LucideIcon;
  /** Selects the hue and the shape that are not given. */
  recordId?: string;
  hue?: Hue;
  shape?: Shape;
  size?: number;
};

const hashText = (text: string): number =>
  [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65521, 0);

export const Avatar = ({
  name = '',
  icon: Glyph,
  recordId = '',
  hue,
  shape,
  size = 48,
}: AvatarProps): ReactElement => {
  const {colorScheme} = useTheme();
  const gradientId = useId();
  const hash = hashText(recordId);
  const palette = HUES[hue ?? HUE_NAMES[hash % HUE_NAMES.length]];
  const path =
    SHAPES[shape ?? SHAPE_NAMES[Math.floor(hash / HUE_NAMES.length) % SHAPE_NAMES.length]];
  const color = palette[colorScheme];

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={palette.fill} stopOpacity={0.08} />
            <Stop offset="1" stopColor={palette.fill} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Path d={path} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {Glyph ? (
          <Glyph color={color} size={size / 2} strokeWidth={1.75} />
        ) : (
          <Text
            allowFontScaling={false}
            style={[styles.initials, {color, fontSize: size / 5 + 4.5}]}>
            {[...name.trim()].slice(0, 2).join('').toUpperCase()}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
  initials: {fontFamily: FONTS.bold},
});
