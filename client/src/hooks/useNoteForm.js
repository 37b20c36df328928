import { offersOf, startFavorite, TEXT_FIELDS } from '@land-locator/plss';
import { useForm, useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { deleteNoteWithUndo, discardDeleted, saveFavorite } from '../services/favorites/edits';
import { idOfPlace, removedFavorites } from '../services/favorites/places';
import { keepDraft, useDraftStore } from '../stores/draftStore';
import { storedFavorite, useFavoritesStore } from '../stores/favoritesStore';

const textsOf = (favorite) =>
  Object.fromEntries(TEXT_FIELDS.map((field) => [field, favorite?.[field] ?? '']));

/** The version to edit. A deleted favorite is shown as Save would bring it back. */
function versionToEdit(id, result) {
  const stored = storedFavorite(id);
  if (!stored?.deleted) return stored ?? null;
  if (offersOf(stored).length === 0) return removedFavorites.get(id) ?? null;
  return startFavorite({ ...stored, result, at: stored.updatedAt }, stored);
}

function open(result, favoriteId) {
  const id = favoriteId ?? idOfPlace(useFavoritesStore.getState(), result);
  const draft = useDraftStore.getState()[id];
  const seen = draft ? draft.seen : versionToEdit(id, result);
  return { id, seen, texts: { ...textsOf(seen), ...draft?.texts } };
}

/** The note editor's state. What is typed is kept as a draft until it is saved or dropped. */
export function useNoteForm(result, favoriteId) {
  const [{ id, seen, texts }] = useState(() => open(result, favoriteId));
  const [settled, setSettled] = useState([]);
  const [finished, setFinished] = useState(false);

  function finish() {
    keepDraft(id, null);
    setFinished(true);
  }

  function save(value) {
    const tidy = (field) => (value[field] === seen?.[field] ? value[field] : value[field].trim());
    const typed = { note: value.note, label: tidy('label'), list: tidy('list') };
    return saveFavorite({ id, result, ...typed }, { seen, settled });
  }

  const form = useForm({
    defaultValues: texts,
    async onSubmit({ value }) {
      if (await save(value)) finish();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isTyped = TEXT_FIELDS.some((field) => values[field] !== (seen?.[field] ?? ''));

  useEffect(() => {
    if (!finished) keepDraft(id, isTyped ? { result, seen, texts: values } : null);
  }, [id, result, seen, values, isTyped, finished]);

  /** What is typed in the other fields is saved, so it must be fit to save. */
  function deleteNote() {
    if (finished || ['label', 'list'].some((name) => form.getFieldMeta(name)?.errors.length))
      return;
    save({ ...values, note: seen.note });
    deleteNoteWithUndo(seen);
    finish();
  }

  function deleteForGood() {
    discardDeleted(id);
    finish();
  }

  const isSettled = (offer) =>
    settled.some(({ field, text }) => field === offer.field && text === offer.text);
  const drop = (offer) => setSettled([...settled, offer]);

  function keep(offer) {
    const { field, text } = offer;
    const kept = field === 'note' ? [values.note, text].filter(Boolean).join('\n\n') : text;
    form.setFieldValue(field, kept);
    drop(offer);
  }

  return {
    id,
    seen,
    form,
    offers: { open: (seen ? offersOf(seen) : []).filter((offer) => !isSettled(offer)), keep, drop },
    edited: isTyped || settled.length > 0,
    finished,
    deleteNote,
    deleteForGood,
    dropDraft: () => keepDraft(id, null),
  };
}
