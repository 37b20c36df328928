import { STATE_CODES } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import Banner from '../components/common/Banner';
import Card from '../components/common/Card';
import PackRow from '../components/offline/PackRow';
import RemovalDialog from '../components/offline/RemovalDialog';
import Page from '../components/shell/Page';
import { checkCatalog } from '../services/packs/catalog';
import { useAccessStatus } from '../stores/accessStore';
import { offlineScreenStyles as styles } from '../styles/offline.styles';

export default function OfflineScreen() {
  const navigation = useNavigation();
  const mayDownload = useAccessStatus() !== 'ended';
  const [removing, setRemoving] = useState(null);
  useEffect(() => {
    if (mayDownload) checkCatalog();
  }, [mayDownload]);

  return (
    <Page title="Offline states" onBack={() => navigation.goBack()}>
      <Text style={styles.explanation}>
        Download a state to search it with no signal. Open the app with a signal at least every
        three days.
      </Text>
      {!mayDownload && <Banner kind="error">A subscription is required to search offline.</Banner>}
      <Card style={styles.list}>
        {STATE_CODES.map((state) => (
          <PackRow key={state} state={state} mayDownload={mayDownload} onRemove={setRemoving} />
        ))}
      </Card>
      {removing && <RemovalDialog state={removing} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
