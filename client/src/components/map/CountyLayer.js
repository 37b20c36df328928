import { boundsOverlap, STATES } from '@land-locator/plss';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { useOutlines } from '../../hooks/useOutlines';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import {
  middleOf,
  showsSections,
  showsTownships,
  snapOutward,
  squareMiles,
  STATE_BOUNDS,
} from '../../utils/mapBounds';
import { HAS_BASE_MAP, MapLines, MapMark, MapShape } from './mapKit';
import { useMapScene } from './mapScene';

// On a phone each line and name is a native view, and the base map has names of its own.
const WIDEST_SQUARE_MILES = HAS_BASE_MAP ? 200_000 : Infinity;
const MOST_NAMED = HAS_BASE_MAP ? 20 : 70;

const STATE_NAMES = Object.entries(STATE_BOUNDS).map(([state, bounds]) => ({
  state,
  name: STATES[state].name,
  bounds,
}));

/** County lines and names. They are all that gives a map its bearings where no tiles arrive. */
export default function CountyLayer() {
  const { view, ground } = useMapScene();
  // Close up, simplified county lines could seem to put the land in the wrong county.
  const shown = !showsSections(view) && squareMiles(view) <= WIDEST_SQUARE_MILES;
  const { outlines: counties } = useOutlines('counties', shown ? snapOutward(view, 1) : null);
  const polygons = useMemo(() => counties.flatMap((county) => county.polygons), [counties]);
  const lines = useMemo(() => polygons.flat(), [polygons]);
  const inView = counties.filter((county) => boundsOverlap(county.bounds, view));
  const crowded = inView.length > MOST_NAMED;
  const names = (places, style) =>
    places.map(({ state, name, bounds }) => (
      <MapMark key={`${state} ${name}`} point={middleOf(bounds)}>
        <Text style={style}>{name}</Text>
      </MapMark>
    ));
  return (
    <>
      {HAS_BASE_MAP ? (
        <MapLines lines={lines} look={looks.counties[ground]} />
      ) : (
        <MapShape polygons={polygons} look={looks.bareCounties} />
      )}
      {!crowded && !showsTownships(view) && names(inView, styles.countyName)}
      {crowded && !HAS_BASE_MAP && names(STATE_NAMES, styles.stateName)}
    </>
  );
}
