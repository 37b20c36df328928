import { boundsOverlap, distanceMetres } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { centerOf } from '../../utils/destination';
import { holds, showsSectionNumbers } from '../../utils/mapBounds';
import { metresPerDp } from '../../utils/mapRoom';
import { pointType } from '../../utils/propTypes';
import { MapLines, MapMark } from './mapKit';
import { useMapScene } from './mapScene';

const CLEARANCE_DP = 30;

/** Section lines, numbered when there is room. No number is drawn under a point of `keepClear`. */
export default function SectionLayer({ sections, quarterLines, keepClear }) {
  const scene = useMapScene();
  const { view, ground } = scene;
  const clearanceM = CLEARANCE_DP * metresPerDp(scene);
  const lines = useMemo(() => sections.flatMap(({ polygons }) => polygons.flat()), [sections]);
  const points = [keepClear ?? []].flat().filter((point) => holds(view, point));
  const isNumbered = (section) =>
    boundsOverlap(section.bounds, view) &&
    !points.some(
      (point) =>
        holds(section.bounds, point) && distanceMetres(point, centerOf(section)) < clearanceM,
    );
  const numbered = showsSectionNumbers(view) ? sections.filter(isNumbered) : [];
  return (
    <>
      <MapLines lines={lines} look={looks.sections[ground]} />
      {quarterLines && <MapLines lines={quarterLines} look={looks.quarters[ground]} />}
      {numbered.map((section) => (
        <MapMark key={`${section.mtrs} ${section.centerLon}`} point={centerOf(section)}>
          <Text style={styles.sectionNumber}>{section.section}</Text>
        </MapMark>
      ))}
    </>
  );
}

SectionLayer.propTypes = {
  sections: PropTypes.array.isRequired,
  quarterLines: PropTypes.array,
  keepClear: PropTypes.oneOfType([pointType, PropTypes.arrayOf(pointType)]),
};
