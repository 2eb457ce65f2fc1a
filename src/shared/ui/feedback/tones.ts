import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type {ColorToken} from '../../theme/colors';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, {color: ColorToken; tint: ColorToken; icon: LucideIcon}> = {
  info: {color: 'accent', tint: 'accentTint', icon: Info},
  success: {color: 'success', tint: 'successTint', icon: CircleCheck},
  warning: {color: 'warning', tint: 'warningTint', icon: TriangleAlert},
  danger: {color: 'danger', tint: 'dangerTint', icon: CircleAlert},
};
