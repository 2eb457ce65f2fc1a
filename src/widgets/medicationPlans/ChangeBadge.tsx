import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../shared/ui/Badge';

const CHANGE_STYLES = {
  added: {icon: Plus, color: 'success', fill: 'successTint'},
  changed: {icon: RefreshCw, color: 'warning', fill: 'warningTint'},
  unchanged: {icon: Equal, color: 'textSecondary', fill: 'surfaceMuted'},
  removed: {icon: Minus, color: 'danger', fill: 'dangerTint'},
} as const;

type ChangeBadgeProps = {change: keyof typeof CHANGE_STYLES; rowCount?: number};

export const ChangeBadge = ({change, rowCount}: ChangeBadgeProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const title = t(`changes.${change}`);
  return (
    <Badge
      {...CHANGE_STYLES[change]}
      text={rowCount === undefined ? title : `${title}: ${rowCount}`}
    />
  );
};
