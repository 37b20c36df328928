import { sketchLand } from '@land-locator/locator/src/land/sketchLand';
import { joinWithAnd } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { spacing, typography } from '../../theme';
import { formatCountyAndState } from '../../utils/format';
import { mayBeUnfinishedMtrs, openQuestions } from '../../utils/readings';
import Banner from '../common/Banner';
import FactChip from '../common/FactChip';
import LandTitle from '../land/LandTitle';
import SectionDiagram from '../land/SectionDiagram';

/** One tract spelled out, with its diagram and whatever the text leaves unsaid. */
export default function TractReading({ text, reading: { tracts, counties, missing } }) {
  const [tract] = tracts;
  const countyAndState = formatCountyAndState({
    county: joinWithAnd(counties),
    state: tract.state,
  });
  const sketch = sketchLand(tract);
  const unfinished = mayBeUnfinishedMtrs(text, tract);
  const open = !missing && !unfinished && counties.length === 0 && openQuestions(tract);
  return (
    <>
      <View style={styles.reading}>
        <SectionDiagram size={96} sketch={sketch} />
        <View style={styles.words}>
          <LandTitle tract={tract} />
          {Boolean(countyAndState) && <FactChip label={countyAndState} />}
        </View>
      </View>
      {unfinished && (
        <Banner>
          Read as <Text style={styles.stress}>Section {tract.section}</Text>. If {tract.section} is
          the meridian, add the section at the end.
        </Banner>
      )}
      {Boolean(missing) && <Text style={styles.missing}>{missing}</Text>}
      {Boolean(open) && <Text style={styles.hint}>{open}</Text>}
      {tract.lots.length > 0 && sketch.polygons.length === 0 && (
        <Text style={styles.hint}>
          Lots are not shaded here: only the survey says where they lie.
        </Text>
      )}
    </>
  );
}

TractReading.propTypes = {
  text: PropTypes.string.isRequired,
  reading: PropTypes.shape({
    tracts: PropTypes.array.isRequired,
    counties: PropTypes.arrayOf(PropTypes.string).isRequired,
    missing: PropTypes.string,
  }).isRequired,
};

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  words: { flex: 1, gap: 6 },
  stress: { fontWeight: '800' },
  missing: typography.strong,
  hint: typography.detail,
});
