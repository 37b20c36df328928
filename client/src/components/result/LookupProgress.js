import { ActivityIndicator, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lookupProgressStyles as styles } from '../../styles/result.styles';
import { colors } from '../../theme';
import { lookupType } from '../../utils/propTypes';
import Card from '../common/Card';
import RoundButton from '../common/RoundButton';
import LookupFailure from '../search/LookupFailure';

/** Floats over the sheet while neighbouring land is opening, or when it would not. */
export default function LookupProgress({ lookup }) {
  const { bottom } = useSafeAreaInsets();
  if (lookup.candidates || !(lookup.busy || lookup.failure)) return null;
  return (
    <Card style={[styles.progress, { bottom }]}>
      {lookup.busy && <ActivityIndicator color={colors.primary} style={styles.spinner} />}
      <View style={styles.message}>
        {lookup.busy ? (
          <Text style={styles.text}>Opening…</Text>
        ) : (
          <LookupFailure lookup={lookup} />
        )}
      </View>
      <RoundButton
        plain
        label={lookup.busy ? 'Cancel' : 'Dismiss'}
        icon="close"
        onPress={lookup.reset}
      />
    </Card>
  );
}

LookupProgress.propTypes = { lookup: lookupType.isRequired };
