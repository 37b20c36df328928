import { describeTract } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { spacing, typography } from '../../theme';
import { formatCoordinates } from '../../utils/format';
import { sketchOfTract } from '../../utils/sectionSketch';
import Card from '../common/Card';
import LandTitle from '../land/LandTitle';
import NoticeList from '../land/NoticeList';
import SectionDiagram from '../land/SectionDiagram';
import ChoiceItem from './ChoiceItem';
import TractReading from './TractReading';

function tractList(tracts, onOpenTract) {
  return tracts.map((tract, index) => (
    <ChoiceItem
      key={index}
      label={`Open ${describeTract(tract)}`}
      leading={<SectionDiagram size={48} label="Section diagram" {...sketchOfTract(tract)} />}
      onPress={() => onOpenTract(index)}
    >
      <LandTitle tract={tract} />
    </ChoiceItem>
  ));
}

function rivalReadings(tracts) {
  return tracts.map((tract, index) => <LandTitle key={index} tract={tract} />);
}

/** How the text is read, as it is typed. */
export default function DescriptionPreview({ text, reading, onOpenTract }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const { point, tracts, several, notices } = reading;
  if (!point && !tracts) return null;

  let heading = 'Read as';
  let body;
  if (point) {
    heading = 'Read as a point';
    body = <LandTitle description={formatCoordinates(point, coordFormat)} />;
  } else if (several) {
    heading = `${tracts.length} tracts. Tap one to open it.`;
    body = tractList(tracts, onOpenTract);
  } else if (tracts.length > 1) {
    heading = `This reads ${tracts.length} ways. Search shows which exist.`;
    body = rivalReadings(tracts);
  } else {
    body = <TractReading text={text} reading={reading} />;
  }

  return (
    <Card testID="preview" style={styles.preview}>
      <Text style={styles.heading}>{heading}</Text>
      <View aria-live="polite" style={styles.body}>
        {body}
      </View>
      <NoticeList notices={notices} />
    </Card>
  );
}

DescriptionPreview.propTypes = {
  text: PropTypes.string.isRequired,
  reading: PropTypes.object.isRequired,
  onOpenTract: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  heading: typography.label,
  body: { gap: spacing.sm },
});
