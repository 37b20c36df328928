export * from './colors';
export * from './mapLooks';
export * from './navigationTheme';
export * from './paperTheme';
export * from './spacing';
export * from './typography';
