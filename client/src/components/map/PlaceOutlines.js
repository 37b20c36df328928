import { METRES_PER_MILE, padBounds } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { holds, showsSections } from '../../utils/mapBounds';
import LandOutline from './LandOutline';
import { useMapScene } from './mapScene';

const MOST_OUTLINES = 120;

/** The land of the places in view, once it is large enough to see and not too much to draw. */
export default function PlaceOutlines({ places }) {
  const { view } = useMapScene();
  if (!view || !showsSections(view)) return null;

  // Land reaches into the view from a place beyond it, and many places may share one outline.
  const around = padBounds(view, METRES_PER_MILE);
  const lands = new Map(
    places
      .filter((place) => holds(around, place))
      .map(({ result }) => [
        `${result.centerLat} ${result.centerLon} ${result.areaAcres} ${result.extent}`,
        result,
      ]),
  );
  if (lands.size > MOST_OUTLINES) return null;
  // Sorted, since iOS loses a shape that changes places with another.
  return [...lands.keys()].sort().map((key) => <LandOutline key={key} result={lands.get(key)} />);
}

PlaceOutlines.propTypes = { places: PropTypes.array.isRequired };
