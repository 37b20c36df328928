import { StyleSheet } from 'react-native';

export function markStyles(size, color, ground) {
  const stroke = size / 14;
  const inside = size - 2 * stroke;
  const line = { position: 'absolute', backgroundColor: color };
  const middle = (inside - stroke) / 2;
  return StyleSheet.create({
    section: {
      width: size,
      height: size,
      borderWidth: stroke,
      borderColor: color,
      borderRadius: size / 7,
    },
    northSouthLine: { ...line, left: middle, top: -1, bottom: -1, width: stroke },
    eastWestLine: { ...line, top: middle, left: -1, right: -1, height: stroke },
    quarter: {
      ...line,
      top: -stroke,
      right: -stroke,
      width: middle + 2 * stroke,
      height: middle + 2 * stroke,
      borderTopRightRadius: size / 7,
      alignItems: 'center',
      justifyContent: 'center',
    },
    point: { width: size / 5, height: size / 5, borderRadius: size, backgroundColor: ground },
  });
}
