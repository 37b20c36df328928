import PropTypes from 'prop-types';
import { memo, useMemo, useState } from 'react';
import { COVERAGE_BOUNDS, framePoints, showsSections } from '../../utils/mapBounds';
import { pointType } from '../../utils/propTypes';
import CountyLayer from './CountyLayer';
import { HAS_BASE_MAP, MapCanvas, MapMark } from './mapKit';
import MapPin from './MapPin';
import { boundsType, insetsType } from './mapPropTypes';
import SectionLayer from './SectionLayer';

const NONE = [];
const NO_INSETS = { top: 0, bottom: 0 };

// The device's position changes every second, and must not redraw the grid.
const Sections = memo(SectionLayer);

/**
 * Fills its parent. It shows `frame`, again whenever that is a new array, or else all its `pins`.
 * `insets` are the heights covered by whatever floats on it. Children are further layers.
 */
export default function LandMap({
  ref,
  frame,
  insets = NO_INSETS,
  satellite = false,
  sections = NONE,
  keepClear,
  pins = NONE,
  onPinPress,
  onViewChange,
  children,
}) {
  const [view, setView] = useState(null);
  const pinsBox = (pins.length > 0 ? framePoints(pins) : COVERAGE_BOUNDS).join();
  const pinsFrame = useMemo(() => pinsBox.split(',').map(Number), [pinsBox]);
  const zoomedIn = view && showsSections(view);

  function changeView(bounds, center) {
    setView(bounds);
    onViewChange?.(bounds, center);
  }

  return (
    <MapCanvas
      ref={ref}
      frame={frame ?? pinsFrame}
      insets={insets}
      satellite={satellite}
      onViewChange={changeView}
    >
      {view && !HAS_BASE_MAP && <CountyLayer view={view} />}
      {zoomedIn && (
        <Sections sections={sections} view={view} satellite={satellite} keepClear={keepClear} />
      )}
      {pins.map((pin) => (
        <MapMark
          key={`${pin.id} ${pin.label}`}
          point={pin}
          anchor="bottom"
          level={1}
          label={pin.estimated ? `${pin.label}, estimated` : pin.label}
          onPress={() => onPinPress(pin)}
        >
          <MapPin label={pin.label} estimated={pin.estimated} />
        </MapMark>
      ))}
      {children}
    </MapCanvas>
  );
}

LandMap.propTypes = {
  ref: PropTypes.object,
  frame: boundsType,
  insets: insetsType,
  satellite: PropTypes.bool,
  sections: PropTypes.array,
  keepClear: pointType,
  pins: PropTypes.arrayOf(
    PropTypes.shape({
      id: PropTypes.string.isRequired,
      lat: PropTypes.number.isRequired,
      lon: PropTypes.number.isRequired,
      label: PropTypes.string.isRequired,
      estimated: PropTypes.bool,
    }),
  ),
  onPinPress: PropTypes.func,
  onViewChange: PropTypes.func,
  children: PropTypes.node,
};
