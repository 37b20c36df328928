import { polygonsOf } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { looks } from '../../theme';
import { isInexact } from '../../utils/destination';
import { landResultType } from '../../utils/propTypes';
import { MapShape } from './mapKit';
import { useMapScene } from './mapScene';

/** Dashed where it only holds the land. A stored result may have no outline at all. */
export default function LandOutline({ result, onPress }) {
  const { polygon } = result;
  const { ground } = useMapScene();
  const polygons = useMemo(() => polygon && polygonsOf(polygon), [polygon]);
  const look = isInexact(result) ? looks.within : looks.land;
  return polygons ? <MapShape polygons={polygons} look={look[ground]} onPress={onPress} /> : null;
}

LandOutline.propTypes = { result: landResultType.isRequired, onPress: PropTypes.func };
