import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';
import { blankForm, formProblems } from '../utils/searchForm';

function startingValues() {
  const { defaultState, lastState, searchMode } = useSettingsStore.getState();
  return useSearchStore.getState().draft ?? blankForm(defaultState ?? lastState, searchMode);
}

const validate = ({ value }) => formProblems(value);

/** One form holds every mode's fields, so that changing mode loses nothing. */
export function useSearchForm({ onSubmit, onEdit }) {
  const [defaultValues] = useState(startingValues);
  const form = useForm({
    defaultValues,
    validators: { onMount: validate, onChange: validate },
    onSubmit: ({ value }) => onSubmit(value),
  });
  const values = useStore(form.store, (state) => state.values);
  const problems = useStore(form.store, (state) => state.errors.at(-1));

  function change(fields) {
    for (const [name, value] of Object.entries(fields)) form.setFieldValue(name, value);
    useSearchStore.setState({ draft: form.state.values, lastFoundIn: null });
    const { update } = useSettingsStore.getState();
    if (fields.state) update({ lastState: fields.state });
    if (fields.mode) update({ searchMode: fields.mode });
    onEdit();
  }

  return { values, problems, change, submit: () => form.handleSubmit() };
}
