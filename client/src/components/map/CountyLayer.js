import { boundsOverlap, STATES } from '@land-locator/plss';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { useOutlines } from '../../hooks/useOutlines';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { COVERAGE_BOUNDS, middleOf, showsSections, STATE_BOUNDS } from '../../utils/mapBounds';
import { MapMark, MapShape } from './mapKit';
import { boundsType } from './mapPropTypes';

const MOST_NAMED = 70;

const STATE_NAMES = Object.entries(STATE_BOUNDS).map(([state, bounds]) => ({
  state,
  name: STATES[state].name,
  bounds,
}));

/** Stands in for a base map. It asks for all nine states, so the request says nothing of the view. */
export default function CountyLayer({ view }) {
  // Close up, simplified county lines could seem to put the land in the wrong county.
  const { outlines: counties } = useOutlines(
    'counties',
    showsSections(view) ? null : COVERAGE_BOUNDS,
  );
  const polygons = useMemo(() => counties.flatMap((county) => county.polygons), [counties]);
  const inView = counties.filter((county) => boundsOverlap(county.bounds, view));
  const named = inView.length <= MOST_NAMED ? inView : STATE_NAMES;
  return (
    <>
      <MapShape polygons={polygons} look={looks.counties} />
      {named.map(({ state, name, bounds }) => (
        <MapMark key={`${state} ${name}`} point={middleOf(bounds)}>
          <Text style={named === inView ? styles.countyName : styles.stateName}>{name}</Text>
        </MapMark>
      ))}
    </>
  );
}

CountyLayer.propTypes = { view: boundsType.isRequired };
