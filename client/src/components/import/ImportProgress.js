import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { importStyles as styles } from '../../styles/import.styles';
import { withCommas } from '../../utils/format';
import { countOf } from '../../utils/importWording';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ChoiceDialog from '../shell/ChoiceDialog';
import Page from '../shell/Page';

export default function ImportProgress({ done, total, isSaving, error, onRetry, onCancel }) {
  const guard = useLeaveGuard(!isSaving);
  const retry = error && <ActionButton label="Retry" icon="refresh" onPress={onRetry} />;
  // Cancel is away from where Import was, so that a double tap does not press it.
  return (
    <Page title="Importing" footer={retry}>
      {error && <Banner kind="error">{error}</Banner>}
      <Card>
        <Text style={styles.heading}>
          {isSaving ? 'Saving…' : `${withCommas(done)} of ${countOf(total, 'row')}`}
        </Text>
        <View
          role="progressbar"
          aria-label="Rows read"
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
        </View>
        <Text style={styles.detail}>
          {error ? 'Retry goes on from here.' : 'Nothing is saved until every row is read.'}
        </Text>
        <ActionButton kind="text" label="Cancel" disabled={isSaving} onPress={onCancel} />
      </Card>
      {guard.asking && (
        <ChoiceDialog
          title="Stop importing?"
          message="Nothing will be saved."
          cancelLabel="Keep going"
          onCancel={guard.stay}
        >
          <ActionButton kind="outlined" label="Stop" icon="close" onPress={guard.leave} />
        </ChoiceDialog>
      )}
    </Page>
  );
}

ImportProgress.propTypes = {
  done: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  isSaving: PropTypes.bool,
  error: PropTypes.string,
  onRetry: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
