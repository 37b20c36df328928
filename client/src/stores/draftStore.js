import { createPersistedStore, noOlderVersion } from './createPersistedStore';
import { isFavorite } from './favoritesStore';

/**
 * What is typed in the note editor and not yet saved, by favorite id: `{result, seen, texts}`, or
 * null. `seen` is the favorite as the editor opened it, or null for a place that was not saved.
 */
export const useDraftStore = createPersistedStore({
  name: 'drafts',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: (draft) =>
    draft === null ||
    (typeof draft.result.description === 'string' &&
      (draft.seen === null || isFavorite(draft.seen)) &&
      Object.values(draft.texts).every((text) => typeof text === 'string')),
});

export function keepDraft(id, draft) {
  if (draft || useDraftStore.getState()[id]) useDraftStore.save({ [id]: draft });
}
