import type {ReactNode} from 'react';

import {COMPACT_WIDTH, useScaledWidth} from '../../theme/useScaledWidth';

type DecorationProps = {minScaledWidth?: number; children: ReactNode};

/** Omits an icon, avatar or spacer where large text needs its width to keep long words whole. */
export const Decoration = ({
  minScaledWidth = COMPACT_WIDTH,
  children,
}: DecorationProps): ReactNode => (useScaledWidth() >= minScaledWidth ? children : null);
