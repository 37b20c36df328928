import { useState } from 'react';
import { useSettingsStore } from '../stores/settingsStore';
import { destinationOf } from '../utils/destination';
import { useFavorite } from './useFavorite';

/**
 * What the Result screen shows for its params. A point search comes with the `divisions` that hold
 * the point, and leads to the centre until the point is chosen or saved.
 */
export function useShownResult({ result: found, divisions, favoriteId }) {
  const preferred = useSettingsStore((settings) => settings.division);
  const [chosenAim, setAim] = useState(null);

  // A lot has no ten acres, and is the nearest thing to them.
  const division = [preferred, preferred === 'ten' && 'forty'].find((name) => divisions?.[name]);
  const chosen = divisions?.[division] ?? found;
  const { favorite, toggle } = useFavorite(chosen, favoriteId);
  // A favorite may take a better position while it is open.
  const result = favoriteId && favorite ? favorite.result : chosen;
  const aim = chosenAim ?? (divisions && !favorite ? 'center' : 'point');

  return {
    result,
    divisions,
    division: division ?? 'section',
    // What the note editor and the saved text find the favorite by.
    place: { result: chosen, favoriteId },
    favorite,
    toggleFavorite: toggle,
    aim,
    setAim,
    destination: destinationOf(result, aim),
  };
}
