import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  // The zIndex keeps Leaflet's panes under whatever floats on the map.
  map: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 0,
    backgroundColor: colors.mapGround,
  },
  webMark: { position: 'absolute', width: 'max-content' },
  center: { transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  bottom: { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
});

export const leafletStyle = { height: '100%', background: colors.mapGround, outlineOffset: -2 };
