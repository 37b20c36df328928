import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { modePickerStyles as styles } from '../../styles/search.styles';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

const ROWS = [
  [
    { value: 'section', label: 'Section', icon: 'square-outline' },
    { value: 'quarter', label: 'Quarter', icon: 'grid-outline' },
    { value: 'mtrs', label: 'MTRS', icon: 'document-text-outline' },
  ],
  [
    { value: 'latlon', label: 'Lat/Long', icon: 'globe-outline' },
    { value: 'current', label: 'Current location', icon: 'locate-outline' },
    { value: 'map', label: 'Map', icon: 'map-outline' },
  ],
];

/** Three ways from a description to a place, over three ways back. */
export default function ModePicker({ mode, onChange, onLayout }) {
  return (
    <View role="radiogroup" aria-label="Search by" style={styles.picker} onLayout={onLayout}>
      {ROWS.map((row) => (
        <View key={row[0].value} style={styles.row}>
          {row.map(({ value, label, icon }) => {
            const checked = value === mode;
            const color = checked ? colors.onPrimary : colors.text;
            return (
              <Tappable
                key={value}
                role="radio"
                aria-checked={checked}
                aria-label={label}
                onPress={() => onChange(value)}
                style={[styles.mode, checked && styles.checked]}
              >
                <Icon name={icon} size={18} color={checked ? color : colors.primary} />
                <Text style={[styles.label, { color }]}>{label}</Text>
              </Tappable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

ModePicker.propTypes = {
  mode: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onLayout: PropTypes.func,
};
