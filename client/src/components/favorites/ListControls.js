import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';

const ORDERS = [
  { value: 'newest', label: 'Newest' },
  { value: 'nearest', label: 'Nearest' },
];

/** The filter, and the list and the order where there is a choice of them. */
export default function ListControls({ choices, canOrder }) {
  const { filter, setFilter, list, listNames, setList, order, setOrder } = choices;
  const lists = [
    { value: '', label: 'All places' },
    ...listNames.map((name) => ({ value: name, label: name })),
  ];
  const orderField = canOrder && (
    <SelectField
      label="Order"
      options={ORDERS}
      value={order}
      onChange={setOrder}
      style={styles.order}
    />
  );
  const hasLists = listNames.length > 0;
  return (
    <>
      {hasLists && (
        <View style={styles.row}>
          <SelectField
            label="List"
            options={lists}
            value={list ?? ''}
            onChange={setList}
            style={styles.wide}
          />
          {orderField}
        </View>
      )}
      <View style={styles.row}>
        <TextField
          label="Filter"
          hideLabel={hasLists}
          placeholder={hasLists ? 'Filter by label, note or land' : 'Label, note or land'}
          value={filter}
          onChangeText={setFilter}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="done"
          style={styles.wide}
        />
        {!hasLists && orderField}
      </View>
    </>
  );
}

ListControls.propTypes = {
  choices: PropTypes.object.isRequired,
  canOrder: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 1, minWidth: 0 },
  order: { flexShrink: 0 },
});
