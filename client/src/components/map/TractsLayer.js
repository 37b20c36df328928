import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { BADGE_SIZE } from '../../styles/map.styles';
import { destinationOf } from '../../utils/destination';
import { squareBox, thoseWithRoom } from '../../utils/mapRoom';
import LandOutline from './LandOutline';
import MapBadge from './MapBadge';
import { MapMark } from './mapKit';
import { useMapScene } from './mapScene';

const boxOfBadge = () => squareBox(BADGE_SIZE);

/** The tracts of a deed, numbered from 1 where there is room. One that failed keeps its number. */
export default function TractsLayer({ results, onPress }) {
  const { view, width } = useMapScene();
  const tracts = useMemo(
    () =>
      results.flatMap((result, index) =>
        result.error ? [] : { ...destinationOf(result), result, index },
      ),
    [results],
  );
  const numbered = useMemo(
    () => thoseWithRoom(tracts, { view, width }, boxOfBadge),
    [tracts, view, width],
  );
  return (
    <>
      {tracts.map(({ result, index }) => (
        <LandOutline key={index} result={result} onPress={() => onPress(index)} />
      ))}
      {numbered.map((tract) => (
        <MapMark
          key={`number ${tract.index}`}
          point={tract}
          level={2}
          label={`Tract ${tract.index + 1} on the map`}
          onPress={() => onPress(tract.index)}
        >
          <MapBadge text={String(tract.index + 1)} />
        </MapMark>
      ))}
    </>
  );
}

TractsLayer.propTypes = { results: PropTypes.array.isRequired, onPress: PropTypes.func.isRequired };
