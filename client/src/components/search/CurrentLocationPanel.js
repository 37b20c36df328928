import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { openLocationSettings } from '../../services/handOffs';
import { colors, spacing, typography } from '../../theme';
import { formatFixAccuracy } from '../../utils/format';
import { fixType } from '../../utils/propTypes';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Icon from '../common/Icon';

// A quarter-quarter is 400 m across.
const ROUGH_FIX_M = 200;

const PRIVACY = 'Your position is sent only when you press Use my location.';

const WORDING = {
  waiting: ['Finding your position…', PRIVACY],
  found: ['Position found', PRIVACY],
  denied: [
    'Location is off for this app',
    'Allow location to find the land that you are on, and to see how far away a result is.',
  ],
  lost: ['No position yet', 'Check that location is turned on, and move into the open.'],
};

export default function CurrentLocationPanel({ position: { status, fix } }) {
  const [heading, explanation] = WORDING[status];
  const accuracyM = fix?.accuracyM;
  return (
    <Card style={styles.panel}>
      {status === 'waiting' ? (
        <ActivityIndicator size="large" color={colors.primary} style={styles.badge} />
      ) : (
        <Icon name={fix ? 'locate' : 'location-outline'} size={48} style={styles.badge} />
      )}
      <Text role="heading" style={styles.heading}>
        {accuracyM === undefined ? heading : `Accurate to ${formatFixAccuracy(accuracyM)}`}
      </Text>
      <Text style={styles.explanation}>{explanation}</Text>
      {accuracyM > ROUGH_FIX_M && (
        <Banner>
          This could be the wrong section. Wait for a better fix, or allow precise location.
        </Banner>
      )}
      {(status === 'denied' || status === 'lost') && (
        <ActionButton
          kind="outlined"
          label="Open settings"
          icon="settings-outline"
          onPress={openLocationSettings}
        />
      )}
    </Card>
  );
}

CurrentLocationPanel.propTypes = {
  position: PropTypes.shape({ status: PropTypes.string.isRequired, fix: fixType }).isRequired,
};

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xl },
  badge: { alignSelf: 'center', minHeight: 52 },
  heading: { ...typography.title, color: colors.text, textAlign: 'center' },
  explanation: { ...typography.body, color: colors.detail, textAlign: 'center' },
});
