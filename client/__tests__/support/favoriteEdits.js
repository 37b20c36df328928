import { KANSAS_SECTION } from './sections';

export const PUSH = /POST \/favorites/;

export const ID = 'favorite-1';

export const saveNote = (device, note, id = ID) =>
  device.run((app) => app.saveFavorite({ id, result: KANSAS_SECTION, note }));

export const remove = (device, id = ID) => device.run((app) => app.deleteWithUndo(device.get(id)));

export const undo = (device) => device.run((app) => app.useToastStore.getState().toast.onAction());

export const notesOf = (favorites) => favorites.map(({ note }) => note).sort();
