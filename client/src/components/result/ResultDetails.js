import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { landResultType } from '../../utils/propTypes';
import CornerList from './CornerList';
import LandDiagrams from './LandDiagrams';
import LandFacts from './LandFacts';
import PointFacts from './PointFacts';
import TraverseFacts from './TraverseFacts';

export default function ResultDetails({ result, fixAccuracyM, ...diagramProps }) {
  return (
    <View style={styles.details}>
      {result.point && <PointFacts result={result} fixAccuracyM={fixAccuracyM} />}
      <LandFacts result={result} />
      {result.traverse && <TraverseFacts traverse={result.traverse} />}
      {result.polygon && <CornerList result={result} />}
      {result.polygon && result.tract && <LandDiagrams result={result} {...diagramProps} />}
    </View>
  );
}

ResultDetails.propTypes = { result: landResultType.isRequired, fixAccuracyM: PropTypes.number };

const styles = StyleSheet.create({
  details: { gap: spacing.xl, paddingVertical: spacing.md },
});
