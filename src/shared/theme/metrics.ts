export const SPACING = {tight: 4, chip: 8, gutter: 12, card: 16, row: 20, section: 24} as const;

export const RADIUS = {small: 8, cell: 16, control: 24, card: 28, full: 999} as const;

/** Heights are minimums, so that large text fits. */
export const CONTROL_HEIGHT = 48;
export const MIN_TARGET_SIZE = 44;

export const TRANSITION_DURATION_MS = 180;
