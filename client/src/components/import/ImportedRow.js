import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { importStyles as styles } from '../../styles/import.styles';
import { formatCountyAndState } from '../../utils/format';
import { countOf, errorOf, noticesOf, rowTitle } from '../../utils/importWording';

/** How one row of a table was read. */
export default function ImportedRow({ row }) {
  const [first, ...others] = row.answer.tracts?.filter(({ error }) => !error) ?? [];
  const error = errorOf(row);
  const more = others.length > 0 && `${countOf(others.length, 'more tract')}`;
  return (
    <View style={styles.lines}>
      <Text style={styles.strong}>{rowTitle(row)}</Text>
      <Text style={styles.detail} numberOfLines={4}>
        {first
          ? [first.description, formatCountyAndState(first), more].filter(Boolean).join(' · ')
          : row.query.text}
      </Text>
      {error && <Text style={styles.error}>{error.message}</Text>}
      {noticesOf(row).map((notice) => (
        <Text key={notice} style={styles.notice}>
          {notice}
        </Text>
      ))}
    </View>
  );
}

ImportedRow.propTypes = { row: PropTypes.object.isRequired };
