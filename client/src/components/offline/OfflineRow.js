import { useNavigation } from '@react-navigation/native';
import {
  downloadedStates,
  isOutdated,
  usePackNotesStore,
  usePacksStore,
} from '../../stores/packsStore';
import MenuRow from '../settings/MenuRow';

const MOST_NAMED = 2;

function summaryOf(states, wanted) {
  if (wanted.length > 0) return 'Unfinished';
  if (states.some(isOutdated)) return 'Update';
  return states.length > MOST_NAMED ? `${states.length} states` : states.join(', ') || undefined;
}

export default function OfflineRow() {
  const navigation = useNavigation();
  const states = downloadedStates(usePacksStore());
  const { wanted } = usePackNotesStore();
  return (
    <MenuRow
      label="Offline states"
      icon="download-outline"
      value={summaryOf(states, wanted)}
      onPress={() => navigation.navigate('Offline')}
    />
  );
}
