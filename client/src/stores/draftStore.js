import { createPersistedStore, noOlderVersion } from './createPersistedStore';

/**
 * What is typed in the note editor and not yet saved, by favorite id: `{result, typed, seen}`, or
 * null. `typed` has the fields that were changed, and `seen` the edits that the typist had before them.
 */
export const useDraftStore = createPersistedStore({
  name: 'drafts',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: (draft) =>
    draft === null ||
    (typeof draft.result.description === 'string' &&
      Array.isArray(draft.seen) &&
      Object.values(draft.typed).every((text) => typeof text === 'string')),
});
