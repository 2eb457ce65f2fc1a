import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';

import {NARROW_WIDTH} from '../../theme/useScaledWidth';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';
import {getRowLabel, type RowContent, RowLayout} from './RowLayout';

type ActionRowProps = RowContent & {
  label?: string;
  /** A `link` leaves the app. */
  role?: 'button' | 'link';
  /** For rows inside a sheet. */
  isCompact?: boolean;
  onPress: () => void;
};

export const ActionRow = ({
  label,
  role = 'button',
  onPress,
  ...content
}: ActionRowProps): ReactElement => (
  <Touchable role={role} aria-label={label ?? getRowLabel(content)} onPress={onPress}>
    <RowLayout
      {...content}
      trailing={
        <Decoration minScaledWidth={NARROW_WIDTH}>
          <Icon icon={role === 'link' ? ExternalLink : ChevronRight} color="iconDecorative" />
        </Decoration>
      }
    />
  </Touchable>
);
