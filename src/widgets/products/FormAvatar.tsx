import type {FormCategory} from '@apobell/contract/dosageForms';
import Bandage from 'lucide-react-native/icons/bandage';
import Coffee from 'lucide-react-native/icons/coffee';
import Cone from 'lucide-react-native/icons/cone';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Venus from 'lucide-react-native/icons/venus';
import Wind from 'lucide-react-native/icons/wind';
import type {ComponentProps, ReactElement} from 'react';

import {Avatar} from '../../shared/ui/Avatar';

const AVATARS: Record<FormCategory, ComponentProps<typeof Avatar>> = {
  tablet: {icon: Tablets, shape: 'circle', hue: 'blue'},
  capsule: {icon: Pill, shape: 'leaf', hue: 'indigo'},
  liquid: {icon: Milk, shape: 'drop', hue: 'orange'},
  drops: {icon: Droplets, shape: 'drop', hue: 'teal'},
  powder: {icon: Grip, shape: 'square', hue: 'yellow'},
  injection: {icon: Syringe, shape: 'diamond', hue: 'magenta'},
  inhaler: {icon: Wind, shape: 'clover', hue: 'teal'},
  nasal: {icon: SprayCan, shape: 'triangle', hue: 'blue'},
  eye: {icon: Eye, shape: 'leaf', hue: 'teal'},
  ear: {icon: Ear, shape: 'drop', hue: 'yellow'},
  topical: {icon: Hand, shape: 'hexagon', hue: 'green'},
  patch: {icon: Bandage, shape: 'square', hue: 'orange'},
  rectal: {icon: Cone, shape: 'triangle', hue: 'indigo'},
  vaginal: {icon: Venus, shape: 'clover', hue: 'magenta'},
  mouth: {icon: FaceSlightlySmiling, shape: 'hexagon', hue: 'red'},
  tea: {icon: Coffee, shape: 'leaf', hue: 'green'},
  other: {icon: PillBottle, shape: 'square', hue: 'indigo'},
};

const CATEGORIES_BY_DOSE_UNIT = new Map<string | undefined, FormCategory>([
  ['tablet', 'tablet'],
  ['capsule', 'capsule'],
  ['drop', 'drops'],
  ['ml', 'liquid'],
  ['g', 'topical'],
  ['puff', 'inhaler'],
  ['spray', 'nasal'],
  ['sachet', 'powder'],
  ['patch', 'patch'],
  ['suppository', 'rectal'],
  ['injection', 'injection'],
]);

type FormAvatarProps = {
  category?: FormCategory | null;
  /** Selects the form of a medication that has no `category`. */
  doseUnit?: string;
  size?: number;
};

export const FormAvatar = ({category, doseUnit, size}: FormAvatarProps): ReactElement => (
  <Avatar {...AVATARS[category ?? CATEGORIES_BY_DOSE_UNIT.get(doseUnit) ?? 'other']} size={size} />
);
