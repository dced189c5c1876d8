/** In points. Spacing elsewhere is a multiple of 4. */
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const SCREEN_PADDING = 12;

export const RADIUS = {control: 10, card: 12, sheet: 20, pill: 999} as const;

export const MAX_WIDTH = {dialog: 400, sheet: 560, content: 680} as const;

export const ANIMATION_DURATION_MS = 180;
