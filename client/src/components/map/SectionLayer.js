import { boundsOverlap, distanceMetres } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { centerOf } from '../../utils/destination';
import { squareMiles } from '../../utils/mapBounds';
import { pointType } from '../../utils/propTypes';
import { MapMark, MapShape } from './mapKit';
import { boundsType } from './mapPropTypes';

const MOST_NUMBERED = 160;
const CLEARANCE_M = 200;

/** Section lines, numbered when there is room. No number is drawn under `keepClear`. */
export default function SectionLayer({ sections, view, satellite, keepClear }) {
  const polygons = useMemo(() => sections.flatMap((section) => section.polygons), [sections]);
  const isNumbered = (section) =>
    boundsOverlap(section.bounds, view) &&
    !(keepClear && distanceMetres(keepClear, centerOf(section)) < CLEARANCE_M);
  const numbered = squareMiles(view) <= MOST_NUMBERED ? sections.filter(isNumbered) : [];
  return (
    <>
      <MapShape polygons={polygons} look={satellite ? looks.sectionsOnSatellite : looks.sections} />
      {numbered.map((section) => (
        <MapMark key={`${section.mtrs} ${section.centerLon} `} point={centerOf(section)}>
          <Text style={styles.sectionNumber}>{section.section}</Text>
        </MapMark>
      ))}
    </>
  );
}

SectionLayer.propTypes = {
  sections: PropTypes.array.isRequired,
  view: boundsType.isRequired,
  satellite: PropTypes.bool,
  keepClear: pointType,
};
