import { useNavigation } from '@react-navigation/native';
import {
  downloadedStates,
  isOutdated,
  usePackNotesStore,
  usePacksStore,
} from '../../stores/packsStore';
import MenuRow from '../settings/MenuRow';

const MOST_NAMED = 2;

function summaryOf(packs, wanted) {
  const states = downloadedStates(packs);
  if (wanted.length > 0)
    return wanted.some((state) => packs[state].phase) ? 'Downloading' : 'Paused';
  if (states.some(isOutdated)) return 'Update';
  return states.length > MOST_NAMED ? `${states.length} states` : states.join(', ') || undefined;
}

export default function OfflineRow() {
  const navigation = useNavigation();
  const packs = usePacksStore();
  const { wanted } = usePackNotesStore();
  return (
    <MenuRow
      label="Offline states"
      icon="download-outline"
      value={summaryOf(packs, wanted)}
      onPress={() => navigation.navigate('Offline')}
    />
  );
}
