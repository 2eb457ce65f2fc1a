import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type {ReactElement} from 'react';

import type {ReportSection} from '../../features/reports/reportScope';
import {Avatar} from '../../shared/ui/Avatar';
import {DIARY_AVATARS} from '../diaries/DiaryAvatar';

const SECTION_AVATARS = {
  ...DIARY_AVATARS,
  medications: {icon: Pill, hue: 'blue', shape: 'square'},
  intakes: {icon: CalendarCheck, hue: 'green', shape: 'leaf'},
  vaccinations: {icon: Syringe, hue: 'teal', shape: 'hexagon'},
} as const;

type SectionAvatarProps = {section: ReportSection};

export const SectionAvatar = ({section}: SectionAvatarProps): ReactElement => (
  <Avatar {...SECTION_AVATARS[section]} size={40} />
);
