import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { useFavorite } from '../../hooks/useFavorite';
import { useSettingsStore } from '../../stores/settingsStore';
import { typography } from '../../theme';
import { cautionsOf } from '../../utils/cautions';
import { isEstimate, searchedPointOf } from '../../utils/destination';
import { formatArea } from '../../utils/format';
import { fixType, landResultType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import LandTitle from '../land/LandTitle';
import NoticeList from '../land/NoticeList';
import StorageBanner from '../shell/StorageBanner';
import DestinationPanel from './DestinationPanel';
import ResultActions from './ResultActions';
import SearchedPointPanel from './SearchedPointPanel';

/** The sheet's first stop. Cautions come before Navigate, so that they are read first. */
export default function ResultSummary({ result, favoriteId, fix, fixAccuracyM }) {
  const units = useSettingsStore((settings) => settings.units);
  const { favorite, toggle } = useFavorite(result, favoriteId);
  const searched = searchedPointOf(result);
  return (
    <>
      <LandTitle large tract={result.tract} description={result.description} />
      <View style={styles.chips}>
        {Boolean(favorite?.label) && <FactChip icon="star" label={favorite.label} />}
        <FactChip label={result.mtrs} />
        <FactChip label={formatArea(result, units)} />
      </View>
      {Boolean(favorite?.note) && (
        <Text numberOfLines={2} style={styles.note}>
          {favorite.note}
        </Text>
      )}
      <NoticeList notices={cautionsOf(result, units, fixAccuracyM)} />
      <StorageBanner />
      {searched && (
        <SearchedPointPanel
          point={searched}
          estimated={isEstimate(result)}
          fixAccuracyM={fixAccuracyM}
        />
      )}
      <DestinationPanel result={result} fix={fix} />
      <ResultActions result={result} favorite={favorite} onToggleFavorite={toggle} />
    </>
  );
}

ResultSummary.propTypes = {
  result: landResultType.isRequired,
  favoriteId: PropTypes.string,
  fix: fixType,
  fixAccuracyM: PropTypes.number,
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: { ...typography.detail, fontStyle: 'italic' },
});
