import { formatMtrs, wholeSection } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { textRequest } from '../../services/lookups';
import { landResultType } from '../../utils/propTypes';
import { sketchOfResult } from '../../utils/sectionSketch';
import SectionDiagram from '../land/SectionDiagram';
import TownshipDiagram from '../land/TownshipDiagram';
import DetailGroup from './DetailGroup';

/** Where the land lies in its section and township. `sections` are the outlines around it. */
export default function LandDiagrams({ result, sections, onOpen }) {
  const section = wholeSection(result.tract);
  const outline = sections.find(({ mtrs }) => mtrs === formatMtrs(section));

  const openQuarter = (quarter) =>
    onOpen(textRequest(formatMtrs({ ...section, parts: [quarter] }), { state: result.state }));
  // No state is named, since a township can run across a state line.
  const openSection = (number) =>
    onOpen(
      textRequest(
        formatMtrs(
          number === section.section
            ? section
            : { ...section, section: number, sectionDup: undefined },
        ),
      ),
    );

  return (
    <>
      <DetailGroup title="In the section" caption="North is up. Tap a quarter to open it.">
        <View style={styles.diagram}>
          <SectionDiagram
            size={208}
            onQuarterPress={openQuarter}
            {...sketchOfResult(result, outline?.polygons)}
          />
        </View>
      </DetailGroup>
      <DetailGroup title="In the township" caption="The usual numbering. Tap a section to open it.">
        <View style={styles.diagram}>
          <TownshipDiagram section={section.section} onSectionPress={openSection} />
        </View>
      </DetailGroup>
    </>
  );
}

LandDiagrams.propTypes = {
  result: landResultType.isRequired,
  sections: PropTypes.array.isRequired,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
});
