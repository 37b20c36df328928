import { createContext, useContext } from 'react';

export const MapScene = createContext(null);

/**
 * What a layer knows of its map: the bounds in `view` (null until the map reports them), its
 * `width` in dp, and its `ground`, 'road' or 'satellite'.
 */
export const useMapScene = () => useContext(MapScene);
