import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { choiceRequest } from '../../services/lookups';
import { useSettingsStore } from '../../stores/settingsStore';
import { colors, spacing, typography } from '../../theme';
import { formatCountyAndState } from '../../utils/format';
import { lookupType } from '../../utils/propTypes';
import { tractOfChoice } from '../../utils/readings';
import PickerPanel from '../common/PickerPanel';
import LandTitle from '../land/LandTitle';
import NoticeList from '../land/NoticeList';
import ChoiceItem from './ChoiceItem';
import LookupFailure from './LookupFailure';

const stateFirst = (candidates, state) => [
  ...candidates.filter((candidate) => candidate.state === state),
  ...candidates.filter((candidate) => candidate.state !== state),
];

/** The places or tracts that a lookup could not choose between. The app never picks for the user. */
export default function ChoiceList({ lookup }) {
  const defaultState = useSettingsStore((settings) => settings.defaultState);
  const focused = useIsFocused();
  if (!lookup.choices || !focused) return null;

  const { code, candidates, notices } = lookup.choices;
  const rivals = code === 'ambiguous';
  const footer = lookup.busy ? (
    <ActivityIndicator aria-label="Opening" color={colors.primary} style={styles.busy} />
  ) : (
    <LookupFailure lookup={lookup} />
  );

  return (
    <PickerPanel
      title={`${candidates.length} ${rivals ? 'places fit' : 'tracts in this text'}`}
      footer={footer}
      onClose={lookup.reset}
    >
      <Text style={styles.advice}>
        {rivals ? 'Choose by the county on your paper.' : 'Choose one to open.'}
      </Text>
      <NoticeList notices={notices} />
      {(rivals ? stateFirst(candidates, defaultState) : candidates).map((candidate, index) => {
        const countyAndState = formatCountyAndState(candidate) || 'Place not settled yet';
        return (
          <ChoiceItem
            key={index}
            label={`${countyAndState}: ${candidate.description}`}
            onPress={() => lookup.run(choiceRequest(candidate, notices))}
          >
            {rivals ? (
              <>
                <Text style={styles.countyAndState}>{countyAndState}</Text>
                <Text style={styles.detail}>{candidate.description}</Text>
              </>
            ) : (
              <>
                <LandTitle tract={tractOfChoice(candidate)} description={candidate.description} />
                <Text style={styles.detail}>{countyAndState}</Text>
              </>
            )}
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
  busy: { padding: spacing.sm },
});
