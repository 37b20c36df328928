import PropTypes from 'prop-types';
import { memo, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSectionsInView } from '../../hooks/useOutlines';
import { sectionAt, showsSections } from '../../utils/mapBounds';
import CountyLayer from './CountyLayer';
import { MapCanvas } from './mapKit';
import { boundsType, insetsType } from './mapPropTypes';
import { MapScene } from './mapScene';
import SectionLayer from './SectionLayer';
import TownshipLayer from './TownshipLayer';

// The device's position changes every second, and must not redraw the grid.
const Counties = memo(CountyLayer);
const Townships = memo(TownshipLayer);
const Sections = memo(SectionLayer);

/**
 * Fills its parent, and shows `frame` again whenever that is a new array. `insets` are the heights
 * covered by whatever floats on it. Without `sections` it loads those in view. Children are layers.
 */
export default function LandMap({
  ref,
  frame,
  insets,
  satellite = false,
  sections,
  quarterLines,
  keepClear,
  onSectionPress,
  onViewChange,
  onUserMove,
  children,
}) {
  const [view, setView] = useState(null);
  const { width } = useWindowDimensions();
  const ground = satellite ? 'satellite' : 'road';
  const scene = useMemo(() => ({ view, width, ground }), [view, width, ground]);
  const { outlines: inView } = useSectionsInView(sections ? null : view);
  const drawn = view && showsSections(view) ? (sections ?? inView) : null;

  function changeView(bounds, center) {
    setView(bounds);
    onViewChange?.(bounds, center);
  }

  function pressSection(point) {
    const section = drawn && sectionAt(drawn, point);
    if (section) onSectionPress?.(section);
  }

  return (
    <MapCanvas
      ref={ref}
      frame={frame}
      insets={insets}
      satellite={satellite}
      onViewChange={changeView}
      onUserMove={onUserMove}
      onPress={pressSection}
    >
      <MapScene value={scene}>
        {view && <Counties />}
        {view && <Townships />}
        {drawn && <Sections sections={drawn} quarterLines={quarterLines} keepClear={keepClear} />}
        {children}
      </MapScene>
    </MapCanvas>
  );
}

LandMap.propTypes = {
  ref: PropTypes.object,
  frame: boundsType.isRequired,
  insets: insetsType.isRequired,
  satellite: PropTypes.bool,
  sections: PropTypes.array,
  quarterLines: SectionLayer.propTypes.quarterLines,
  keepClear: SectionLayer.propTypes.keepClear,
  onSectionPress: PropTypes.func,
  onViewChange: PropTypes.func,
  onUserMove: PropTypes.func,
  children: PropTypes.node,
};
