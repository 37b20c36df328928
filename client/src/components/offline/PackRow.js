import { STATE_CODES, STATES } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { Text, View } from 'react-native';
import { usePack } from '../../hooks/usePack';
import { cancelDownload, downloadPack } from '../../services/packs/downloads';
import { packRowStyles as styles } from '../../styles/offline.styles';
import { describePack } from '../../utils/packWording';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';

// Cancel takes the place of Download, where the second half of a double tap would land.
const DOUBLE_TAP_MS = 350;

export default function PackRow({ state, mayDownload, onRemove }) {
  const { name } = STATES[state];
  const { words, isError, isReady, progress, action, wayOut } = describePack(usePack(state));
  const pressedAt = useRef(0);
  const once = (act) => () => {
    if (Math.abs(Date.now() - pressedAt.current) < DOUBLE_TAP_MS) return;
    pressedAt.current = Date.now();
    act(state);
  };
  const percent = Math.round(100 * progress);

  return (
    <View style={styles.row} testID={`pack-${state}`}>
      <View style={styles.words}>
        <Text style={styles.name}>{name}</Text>
        <Text
          role={isError ? 'alert' : undefined}
          style={[styles.status, isReady && styles.ready, isError && styles.error]}
        >
          {words}
        </Text>
        {progress !== undefined && (
          <View
            role="progressbar"
            aria-label={`${name} download`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
      {action && mayDownload && (
        <ActionButton
          kind="text"
          label={action}
          aria-label={`${action} ${name}`}
          onPress={once(downloadPack)}
        />
      )}
      {wayOut && (
        <RoundButton
          plain
          label={`${wayOut} ${name}`}
          icon={wayOut === 'Cancel' ? 'close' : 'trash-outline'}
          onPress={wayOut === 'Cancel' ? once(cancelDownload) : () => onRemove(state)}
        />
      )}
    </View>
  );
}

PackRow.propTypes = {
  state: PropTypes.oneOf(STATE_CODES).isRequired,
  mayDownload: PropTypes.bool.isRequired,
  onRemove: PropTypes.func.isRequired,
};
