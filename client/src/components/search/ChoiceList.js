import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useSettingsStore } from '../../stores/settingsStore';
import { colors, spacing, typography } from '../../theme';
import { likeliestFirst } from '../../utils/candidates';
import { formatCountyAndState, formatDistance } from '../../utils/format';
import { lookupType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import PickerPanel from '../common/PickerPanel';
import ChoiceItem from './ChoiceItem';
import LookupFailure from './LookupFailure';

/** The places that a lookup could not choose between. The app never picks for the user. */
export default function ChoiceList({ lookup }) {
  const { defaultState, units } = useSettingsStore();
  const focused = useIsFocused();
  const { fix } = useDevicePosition({ ask: 'never', enabled: Boolean(lookup.candidates) });
  if (!lookup.candidates || !focused) return null;

  const footer = lookup.busy ? (
    <ActivityIndicator aria-label="Opening" color={colors.primary} style={styles.busy} />
  ) : (
    <LookupFailure lookup={lookup} />
  );

  return (
    <PickerPanel
      title={`${lookup.candidates.length} places fit`}
      footer={footer}
      onClose={lookup.reset}
    >
      <Text style={styles.advice}>Choose by the county on your paper.</Text>
      {likeliestFirst(lookup.candidates, fix, defaultState).map((candidate) => {
        const { description, metres, needsSignal } = candidate;
        const countyAndState = formatCountyAndState(candidate) || 'Place not settled yet';
        const facts = [
          Number.isFinite(metres) && `${formatDistance(metres, units)} away`,
          needsSignal && 'Needs a signal',
        ].filter(Boolean);
        return (
          <ChoiceItem
            key={`${candidate.state} ${candidate.mtrs} ${candidate.choice}`}
            label={[`${countyAndState}: ${description}`, ...facts].join('. ')}
            onPress={() => lookup.choose(candidate)}
          >
            <Text style={styles.countyAndState}>{countyAndState}</Text>
            <Text style={styles.detail}>{description}</Text>
            <View style={styles.facts}>
              {facts.map((fact) => (
                <FactChip key={fact} label={fact} />
              ))}
            </View>
          </ChoiceItem>
        );
      })}
    </PickerPanel>
  );
}

ChoiceList.propTypes = { lookup: lookupType.isRequired };

const styles = StyleSheet.create({
  advice: { ...typography.body, color: colors.detail },
  countyAndState: { ...typography.heading, color: colors.primary },
  detail: typography.detail,
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  busy: { padding: spacing.sm },
});
