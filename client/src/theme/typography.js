import { colors } from './colors';

export const typography = {
  title: { fontSize: 20, fontWeight: '700', color: colors.primary },
  heading: { fontSize: 17, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, color: colors.text },
  strong: { fontSize: 16, fontWeight: '600', color: colors.text },
  detail: { fontSize: 14, color: colors.detail },
  label: { fontSize: 14, fontWeight: '600', color: colors.detail },
  chip: { fontSize: 13, fontWeight: '600', color: colors.text },
  error: { fontSize: 14, color: colors.error },
};
