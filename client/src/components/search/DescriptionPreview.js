import { sketchLand } from '@land-locator/locator/src/land/sketchLand';
import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { spacing, typography } from '../../theme';
import { formatCoordinates } from '../../utils/format';
import Card from '../common/Card';
import LandTitle from '../land/LandTitle';
import NoticeList from '../land/NoticeList';
import SectionDiagram from '../land/SectionDiagram';
import TractReading from './TractReading';

// Enough to see that a long text is being read, and few enough to redraw at each keystroke.
const TRACTS_SHOWN = 5;

function tractList(tracts) {
  const more = tracts.length - TRACTS_SHOWN;
  return (
    <>
      {tracts.slice(0, TRACTS_SHOWN).map((tract, index) => (
        <View key={index} style={styles.tract}>
          <SectionDiagram size={56} sketch={sketchLand(tract)} />
          <LandTitle tract={tract} />
        </View>
      ))}
      {more > 0 && <Text style={styles.heading}>{`and ${more} more`}</Text>}
    </>
  );
}

function rivalReadings(tracts) {
  return tracts.map((tract, index) => <LandTitle key={index} tract={tract} />);
}

/** How the text is read, as it is typed. */
export default function DescriptionPreview({ text, reading }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const { point, tracts, several, notices, generalNotices } = reading;
  if (!point && !tracts) return null;

  let heading = 'Read as';
  let body;
  if (point) {
    heading = 'Read as a point';
    body = <LandTitle description={formatCoordinates(point, coordFormat)} />;
  } else if (several) {
    heading = `Read as ${tracts.length} tracts`;
    body = tractList(tracts);
  } else if (tracts.length > 1) {
    heading = `This reads ${tracts.length} ways. Search shows which exist.`;
    body = rivalReadings(tracts);
  } else {
    body = <TractReading text={text} reading={reading} />;
  }

  return (
    <Card testID="preview" style={styles.preview}>
      <Text style={styles.heading}>{heading}</Text>
      {/* First, since a small phone shows only the top of this card. */}
      <NoticeList notices={several ? generalNotices : notices} />
      <View aria-live="polite" style={styles.body}>
        {body}
      </View>
    </Card>
  );
}

DescriptionPreview.propTypes = {
  text: PropTypes.string.isRequired,
  reading: PropTypes.object.isRequired,
};

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  heading: typography.label,
  body: { gap: spacing.sm },
  tract: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
