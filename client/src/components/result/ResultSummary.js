import PropTypes from 'prop-types';
import { useSettingsStore } from '../../stores/settingsStore';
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

/** The sheet's first stop. What does not fit there is cut from the end, so cautions come early. */
export default function ResultSummary({ shown, fix, fixAccuracyM }) {
  const units = useSettingsStore((settings) => settings.units);
  const { result, favorite, divisions, division } = shown;
  return (
    <>
      {divisions && <DivisionPicker divisions={divisions} division={division} />}
      <LandTitle large tract={result.tract} description={result.description} />
      <AreaChips land={result}>
        {Boolean(favorite?.label) && <FactChip icon="star" label={favorite.label} />}
        {Boolean(result.mtrs) && <FactChip label={result.mtrs} />}
      </AreaChips>
      <NoticeList notices={cautionsOf(result, units, fixAccuracyM)} />
      <StorageBanner />
      <DestinationPanel shown={shown} fix={fix} />
      <SavedText {...shown.place} />
    </>
  );
}

ResultSummary.propTypes = {
  shown: shownResultType.isRequired,
  fix: fixType,
  fixAccuracyM: PropTypes.number,
};
