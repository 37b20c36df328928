import { Text, View } from 'react-native';
import { useAccessStatus, useProfile } from '../../stores/accessStore';
import { serverNow } from '../../stores/clockStore';
import { accountFactsStyles as styles } from '../../styles/account.styles';
import { describeAccess } from '../../utils/accessWording';

export default function AccountFacts() {
  const profile = useProfile();
  const ended = useAccessStatus() === 'ended';
  if (!profile) return <Text style={styles.label}>Go online to see your account.</Text>;

  const { state, dateLabel, date } = describeAccess(profile, ended, serverNow());
  const facts = [
    ['Signed in as', profile.email],
    ['Status', state],
    [dateLabel, date],
  ].filter(([, value]) => value);
  return facts.map(([label, value]) => (
    <View key={label} accessible style={styles.fact}>
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  ));
}
