import { cornersOf, polygonsOf } from '@land-locator/plss';
import { isEstimate, isInexact } from '../../utils/destination';
import { landResultType } from '../../utils/propTypes';
import DetailGroup from './DetailGroup';
import PlaceRow from './PlaceRow';

const WORDS = { N: 'north', S: 'south', E: 'east', W: 'west' };
const IN_READING_ORDER = ['NW', 'NE', 'SW', 'SE'];

/** Where one vertex is furthest both to the NW and to the NE, it is the north corner. */
function distinctCorners(polygons) {
  const corners = cornersOf(polygons);
  const named = IN_READING_ORDER.map((corner) => {
    const { lat, lon } = corners[corner];
    const alike = IN_READING_ORDER.filter(
      (other) => corners[other].lat === lat && corners[other].lon === lon,
    );
    const shared = [...corner].filter((letter) => alike.every((other) => other.includes(letter)));
    const letters = shared.length > 0 ? shared : [...alike[0]];
    return [letters.map((letter) => WORDS[letter]).join(''), { lat, lon }];
  });
  return [...new Map(named)];
}

export default function CornerList({ result }) {
  const title = isInexact(result) ? 'Corners of the outline' : 'Corners';
  return (
    <DetailGroup
      title={isEstimate(result) ? `${title} (estimated)` : title}
      caption="Roads often follow section lines, so a corner may be easier to reach than the centre."
    >
      {distinctCorners(polygonsOf(result.polygon)).map(([name, point]) => (
        <PlaceRow key={name} name={`${name} corner`} point={point} />
      ))}
    </DetailGroup>
  );
}

CornerList.propTypes = { result: landResultType.isRequired };
