import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { chooseFile, pasteCells } from '../../services/import/sources';
import { importStyles as styles } from '../../styles/import.styles';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Page from '../shell/Page';

export default function ImportSource({ isOpening, error, onOpen, onBack }) {
  const actions = (
    <View style={styles.stack}>
      <ActionButton
        kind="outlined"
        label="Paste cells"
        icon="clipboard-outline"
        disabled={isOpening}
        onPress={() => onOpen(pasteCells)}
      />
      <ActionButton
        label="Choose a file"
        icon="document-outline"
        loading={isOpening}
        onPress={() => onOpen(chooseFile)}
      />
    </View>
  );
  return (
    <Page title="Import a table" onBack={onBack} footer={actions}>
      {error && <Banner kind="error">{error}</Banner>}
      <Card>
        <Text style={styles.heading}>One place in each row</Text>
        <Text style={styles.body}>
          The description can be in one column, or spread over section, township, range and
          quarters. You will see how the first rows are read before anything is saved.
        </Text>
        <Text style={styles.detail}>
          Excel (.xlsx), CSV or tab-separated text, up to 20,000 rows and 20 MB.
        </Text>
      </Card>
    </Page>
  );
}

ImportSource.propTypes = {
  isOpening: PropTypes.bool,
  error: PropTypes.string,
  onOpen: PropTypes.func.isRequired,
  onBack: PropTypes.func.isRequired,
};
