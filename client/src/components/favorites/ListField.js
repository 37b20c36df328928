import { LIMITS } from '@land-locator/plss';
import { useStore } from '@tanstack/react-form';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useListNames } from '../../hooks/useFavoriteList';
import SelectField from '../common/SelectField';
import CountedField from './CountedField';

const NEW_LIST = 0;

/** The form's `list`: none, one that exists, or a new name. */
export default function ListField({ form }) {
  const names = useListNames();
  const list = useStore(form.store, ({ values }) => values.list);
  const [naming, setNaming] = useState(list !== '' && !names.includes(list));
  const options = [
    { value: '', label: 'No list' },
    ...names.map((name) => ({ value: name, label: name })),
    { value: NEW_LIST, label: 'New list…' },
  ];

  function choose(value) {
    setNaming(value === NEW_LIST);
    form.setFieldValue('list', value || '');
  }

  return (
    <>
      <SelectField
        label="List"
        options={options}
        value={naming ? NEW_LIST : list}
        onChange={choose}
      />
      {naming && (
        <CountedField
          autoFocus
          form={form}
          name="list"
          label="List name"
          limit={LIMITS.labelLength}
        />
      )}
    </>
  );
}

ListField.propTypes = { form: PropTypes.object.isRequired };
