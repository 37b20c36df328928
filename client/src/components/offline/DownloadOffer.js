import { STATE_CODES, STATES } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { usePack } from '../../hooks/usePack';
import { claimOffer } from '../../services/packs/downloads';
import { useSearchAccess } from '../../stores/accessStore';
import { downloadOfferStyles as styles } from '../../styles/offline.styles';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

/** A line that leads to the downloads: once for each state, or every time when `offline`. */
export default function DownloadOffer({ state, offline = false }) {
  const navigation = useNavigation();
  const { canSearch } = useSearchAccess();
  const { pack, isWanted } = usePack(state);
  const [offeredState, setOfferedState] = useState();
  useEffect(() => {
    if (offline || !state || !canSearch) return;
    claimOffer(state).then((isFirst) => isFirst && setOfferedState(state));
  }, [state, offline, canSearch]);

  const isDue = offline || (state && offeredState === state && !pack && !isWanted);
  if (!isDue || !canSearch) return null;
  const name = state && !pack ? STATES[state].name : 'a state';
  const words = `Download ${name} to search with no signal`;
  return (
    <Tappable
      aria-label={words}
      style={styles.offer}
      onPress={() => navigation.navigate('Offline')}
    >
      <Icon name="download-outline" size={20} />
      <Text style={styles.words}>{words}</Text>
    </Tappable>
  );
}

DownloadOffer.propTypes = { state: PropTypes.oneOf(STATE_CODES), offline: PropTypes.bool };
