import { formatMtrs, wholeSection } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { landResultType } from '../../utils/propTypes';
import { sketchOfResult } from '../../utils/sectionSketch';
import SectionDiagram from '../land/SectionDiagram';
import TownshipDiagram from '../land/TownshipDiagram';
import DetailGroup from './DetailGroup';

/**
 * Where the land lies in its section and township. `sections` are the outlines around it, and
 * `onOpen` is given the `{mtrs, state}` of the land tapped.
 */
export default function LandDiagrams({ result, sections, cells, onOpen }) {
  const section = wholeSection(result.tract);
  const outline = sections.find(({ mtrs }) => mtrs === formatMtrs(section));
  const openQuarter = (quarter) =>
    onOpen({ mtrs: formatMtrs({ ...section, parts: [quarter] }), state: result.state });

  return (
    <>
      <DetailGroup title="In the section" caption="North is up. Tap a quarter to open it.">
        <View style={styles.diagram}>
          <SectionDiagram
            size={232}
            sketch={sketchOfResult(result, outline?.polygons)}
            onQuarterPress={openQuarter}
          />
        </View>
      </DetailGroup>
      <DetailGroup
        title="In the township"
        caption={
          cells
            ? 'With the sections around it. Tap one to open it.'
            : 'The usual numbering. The real neighbours have not been loaded.'
        }
      >
        <TownshipDiagram tract={section} cells={cells} onSectionPress={onOpen} />
      </DetailGroup>
    </>
  );
}

LandDiagrams.propTypes = {
  result: landResultType.isRequired,
  sections: PropTypes.array.isRequired,
  cells: PropTypes.array,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
});
