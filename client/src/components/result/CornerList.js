import { cornersOf, polygonsOf } from '@land-locator/plss';
import { navigateTo } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { isEstimate } from '../../utils/destination';
import { formatCoordinates } from '../../utils/format';
import { landResultType } from '../../utils/propTypes';
import RoundButton from '../common/RoundButton';
import DetailGroup from './DetailGroup';
import FactRow from './FactRow';

const CORNERS = { NW: 'Northwest', NE: 'Northeast', SW: 'Southwest', SE: 'Southeast' };

export default function CornerList({ result }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const corners = cornersOf(polygonsOf(result.polygon));
  return (
    <DetailGroup
      title={isEstimate(result) ? 'Corners (estimated)' : 'Corners'}
      caption="Roads often follow section lines, so a corner may be easier to reach than the centre."
    >
      {Object.entries(CORNERS).map(([corner, name]) => (
        <FactRow
          key={corner}
          label={name}
          value={formatCoordinates(corners[corner], coordFormat)}
          copyAs={`${name.toLowerCase()} corner`}
        >
          <RoundButton
            plain
            label={`Navigate to the ${name.toLowerCase()} corner`}
            icon="navigate-outline"
            onPress={() => navigateTo(corners[corner])}
          />
        </FactRow>
      ))}
    </DetailGroup>
  );
}

CornerList.propTypes = { result: landResultType.isRequired };
