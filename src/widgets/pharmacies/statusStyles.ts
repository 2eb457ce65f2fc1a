import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import X from 'lucide-react-native/icons/x';

import type {PharmacyStatus} from '../../features/pharmacies/pharmacyStatus';
import type {ColorToken} from '../../shared/theme/colors';

type StatusStyle = {icon: LucideIcon; color: ColorToken; fill: ColorToken; marker: ColorToken};

export const STATUS_STYLES: Record<PharmacyStatus['kind'], StatusStyle> = {
  open: {icon: Check, color: 'success', fill: 'successTint', marker: 'success'},
  closingSoon: {icon: Hourglass, color: 'warning', fill: 'warningTint', marker: 'warning'},
  openingSoon: {icon: Clock, color: 'accent', fill: 'accentTint', marker: 'accent'},
  closed: {icon: X, color: 'textSecondary', fill: 'surfaceMuted', marker: 'controlBorder'},
  standby: {icon: Moon, color: 'textOnDuty', fill: 'standby', marker: 'standby'},
  onCall: {icon: PhoneCall, color: 'textOnDuty', fill: 'onCall', marker: 'onCall'},
  unknown: {
    icon: CircleQuestionMark,
    color: 'textSecondary',
    fill: 'surfaceMuted',
    marker: 'controlBorder',
  },
};
