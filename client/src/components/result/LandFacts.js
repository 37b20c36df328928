import { joinWithAnd, legalWording, STATES } from '@land-locator/plss';
import { useSettingsStore } from '../../stores/settingsStore';
import { centerOf, isEstimate } from '../../utils/destination';
import {
  formatArea,
  formatCoordinates,
  formatCountyAndState,
  formatRadius,
} from '../../utils/format';
import { landResultType } from '../../utils/propTypes';
import DetailGroup from './DetailGroup';
import FactRow from './FactRow';

function basisInWords(result, units) {
  if (isEstimate(result)) {
    return `Estimated from a model of the survey grid. Nine times in ten, the true position is within ${formatRadius(result.accuracyM, units)}.`;
  }
  return result.basis === 'computed'
    ? 'Worked out by dividing the section that the Bureau of Land Management’s survey data gives.'
    : 'Taken from the Bureau of Land Management’s survey data.';
}

export default function LandFacts({ result }) {
  const { units, coordFormat } = useSettingsStore();
  const straddles = result.counties?.length > 1;

  return (
    <DetailGroup title="Details">
      <FactRow label="MTRS" value={result.mtrs} copyAs="MTRS" />
      <FactRow
        label="Legal wording"
        value={`${legalWording(result.tract)}, ${straddles ? STATES[result.state].name : formatCountyAndState(result)}`}
        copyAs="legal wording"
      />
      <FactRow
        label={straddles ? 'Counties, largest share first' : 'County'}
        value={straddles ? joinWithAnd(result.counties) : (result.county ?? 'Not known')}
      />
      <FactRow label="Meridian" value={result.meridianName} />
      <FactRow label="Area" value={formatArea(result, units)} />
      <FactRow
        label="Centre"
        value={formatCoordinates(centerOf(result), coordFormat)}
        copyAs="centre"
      />
      <FactRow
        label="Basis of the position"
        value={`${basisInWords(result, units)} This is not a legal survey.`}
      />
    </DetailGroup>
  );
}

LandFacts.propTypes = { result: landResultType.isRequired };
