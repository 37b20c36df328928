import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { useSingleTap } from '../../hooks/useSingleTap';
import { openLocationSettings, share } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { colors, spacing, typography } from '../../theme';
import { formatCoordinates, formatFixAccuracy } from '../../utils/format';
import { fixType } from '../../utils/propTypes';
import { fixMessage } from '../../utils/shareMessage';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Icon from '../common/Icon';
import RoundButton from '../common/RoundButton';
import FactRow from '../result/FactRow';

// A quarter-quarter is 400 m across.
const ROUGH_FIX_M = 200;

const PRIVACY = 'Your exact position is sent only when you press Use my location.';

const WORDING = {
  waiting: ['Finding your position…', PRIVACY],
  found: ['Position found', PRIVACY],
  denied: [
    'Location is off for this app',
    'Allow location to find the land that you are on, and to see how far away a result is.',
  ],
  lost: ['No position yet', 'Check that location is turned on, and move into the open.'],
};

/** The fix shows before any search, so that it can be passed on where a search fails. */
export default function CurrentLocationPanel({ position: { status, fix, approximate } }) {
  const settings = useSettingsStore();
  const shareOnce = useSingleTap(share);
  const [heading, explanation] = WORDING[status];
  const accuracyM = fix?.accuracyM;
  const advice = approximate ? 'Allow precise location.' : 'Wait for a better fix.';
  return (
    <Card style={styles.panel}>
      <View style={styles.header}>
        {status === 'waiting' ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name={fix ? 'locate' : 'location-outline'} size={28} />
        )}
        <Text role="heading" style={styles.heading}>
          {accuracyM === undefined ? heading : `Accurate to ${formatFixAccuracy(accuracyM)}`}
        </Text>
      </View>
      {fix && (
        <FactRow
          label="You are at"
          value={formatCoordinates(fix, settings.coordFormat)}
          copyAs="your position"
        >
          <RoundButton
            plain
            label="Share your position"
            icon="share-outline"
            onPress={() => shareOnce(fixMessage(fix, settings))}
          />
        </FactRow>
      )}
      <Text style={styles.explanation}>{explanation}</Text>
      {(approximate || accuracyM > ROUGH_FIX_M) && (
        <Banner>{`This could be the wrong section. ${advice}`}</Banner>
      )}
      {(approximate || status === 'denied' || status === 'lost') && (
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
  position: PropTypes.shape({
    status: PropTypes.string.isRequired,
    fix: fixType,
    approximate: PropTypes.bool,
  }).isRequired,
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { ...typography.title, flex: 1, color: colors.text },
  explanation: { ...typography.body, color: colors.detail },
});
