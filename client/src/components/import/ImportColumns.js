import { columnName, ROLES, withRole } from '@land-locator/locator/src/table/roles';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { importStyles as styles } from '../../styles/import.styles';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import FactChip from '../common/FactChip';
import SelectField from '../common/SelectField';

const UNUSED = 'unused';
const OPTIONS = [
  { value: UNUSED, label: 'Not used' },
  ...Object.entries(ROLES).map(([value, { name }]) => ({ value, label: name })),
];
const EXAMPLE_LENGTH = 30;

function labelOf({ header, rows }, column) {
  const example = rows.find(({ cells }) => cells[column]?.trim())?.cells[column].trim() ?? 'empty';
  const short = example.length > EXAMPLE_LENGTH ? `${example.slice(0, EXAMPLE_LENGTH)}…` : example;
  return `${columnName(header, column)} (${short})`;
}

/** What each column is taken to hold: in brief, or as a choice for every column. */
export default function ImportColumns({ table, roles, startsOpen, onChange }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const chipOf = (role, column) => {
    const label = `${ROLES[role].name}: ${columnName(table.header, column)}`;
    return <FactChip key={column} label={label} />;
  };
  return (
    <Card>
      <Text style={styles.heading}>Columns</Text>
      {isOpen ? (
        roles.map((role, column) => (
          <SelectField
            key={column}
            label={labelOf(table, column)}
            options={OPTIONS}
            value={role ?? UNUSED}
            onChange={(value) => onChange(withRole(roles, column, value === UNUSED ? null : value))}
          />
        ))
      ) : (
        <>
          <View style={styles.chips}>{roles.map((role, at) => role && chipOf(role, at))}</View>
          <ActionButton kind="text" label="Change columns" onPress={() => setOpen(true)} />
        </>
      )}
    </Card>
  );
}

ImportColumns.propTypes = {
  table: PropTypes.object.isRequired,
  roles: PropTypes.arrayOf(PropTypes.string).isRequired,
  startsOpen: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
