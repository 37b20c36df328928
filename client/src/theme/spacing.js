import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { chip: 8, control: 12, card: 20, pill: 999 };

/** The smallest side of anything that can be tapped, sized for a gloved thumb. */
export const TOUCH_TARGET = 48;

/** Keeps forms readable on tablets and in a desktop browser. */
export const CONTENT_WIDTH = 560;

export const softShadow = { boxShadow: `0px 2px 12px ${colors.shadow}` };
