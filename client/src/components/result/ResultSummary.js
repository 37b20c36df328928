import PropTypes from 'prop-types';
import { useContext } from 'react';
import { View } from 'react-native';
import { useHeight } from '../../hooks/useHeight';
import { useSettingsStore } from '../../stores/settingsStore';
import { resultSheetStyles as styles } from '../../styles/result.styles';
import { spacing } from '../../theme';
import { cautionsOf } from '../../utils/cautions';
import { fixType, shownResultType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import SavedText from '../favorites/SavedText';
import LandTitle from '../land/LandTitle';
import NoticeList from '../land/NoticeList';
import StorageBanner from '../shell/StorageBanner';
import AreaChips from './AreaChips';
import DestinationPanel from './DestinationPanel';
import DivisionPicker from './DivisionPicker';
import { SummaryRoom } from './ResultSheet';

/** The sheet's first stop. What does not fit there is cut from the end, so the chips give way. */
export default function ResultSummary({ shown, fix, fixAccuracyM }) {
  const units = useSettingsStore((settings) => settings.units);
  const [height, measure] = useHeight();
  const cramped = height > useContext(SummaryRoom) + spacing.xs;
  const { result, favorite, divisions, division } = shown;
  const chips = (
    <AreaChips land={result}>
      {Boolean(favorite?.label) && <FactChip icon="star" label={favorite.label} />}
      {Boolean(result.mtrs) && <FactChip label={result.mtrs} />}
    </AreaChips>
  );
  return (
    <>
      <View style={styles.group} onLayout={measure}>
        {divisions && <DivisionPicker divisions={divisions} division={division} />}
        <LandTitle large tract={result.tract} description={result.description} />
        {!cramped && chips}
        <NoticeList notices={cautionsOf(result, units, fixAccuracyM)} />
        <StorageBanner />
        <DestinationPanel shown={shown} fix={fix} />
        {cramped && chips}
      </View>
      <SavedText {...shown.place} />
    </>
  );
}

ResultSummary.propTypes = {
  shown: shownResultType.isRequired,
  fix: fixType,
  fixAccuracyM: PropTypes.number,
};
