import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flower from 'lucide-react-native/icons/flower';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import type {ReactElement} from 'react';

import type {DiaryType} from '../../features/diaries/diaryEntry';
import {Avatar} from '../../shared/ui/Avatar';

export const DIARY_AVATARS = {
  bloodPressure: {icon: HeartPulse, hue: 'red', shape: 'clover'},
  bloodSugar: {icon: Droplet, hue: 'orange', shape: 'drop'},
  weight: {icon: Weight, hue: 'teal', shape: 'square'},
  temperature: {icon: Thermometer, hue: 'yellow', shape: 'circle'},
  migraine: {icon: Brain, hue: 'indigo', shape: 'hexagon'},
  menstrual: {icon: Flower, hue: 'magenta', shape: 'leaf'},
} as const;

type DiaryAvatarProps = {type: DiaryType};

export const DiaryAvatar = ({type}: DiaryAvatarProps): ReactElement => (
  <Avatar {...DIARY_AVATARS[type]} />
);
