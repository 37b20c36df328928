import { describeLots, describeParts } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useSettingsStore } from '../../stores/settingsStore';
import { destinationOf, isEstimate } from '../../utils/destination';
import { formatCoordinates, formatFixAccuracy, formatFootage } from '../../utils/format';
import { landResultType } from '../../utils/propTypes';
import DetailGroup from './DetailGroup';
import FactRow from './FactRow';

/** Where a result's point lies in its section. */
export default function PointFacts({ result, fixAccuracyM }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const { lot, parts = [], footage } = result.point;
  const piece = lot ? describeLots([lot]) : describeParts(parts);
  const estimated = isEstimate(result);
  return (
    <DetailGroup title={destinationOf(result).name}>
      <FactRow
        label={fixAccuracyM ? `Accurate to ${formatFixAccuracy(fixAccuracyM)}` : 'Coordinates'}
        value={formatCoordinates(result.point, coordFormat)}
        copyAs="the point"
      />
      {piece !== '' && <FactRow label={estimated ? 'In or near' : 'Lies in'} value={piece} />}
      {footage && (
        <FactRow
          label={estimated ? 'Footages (estimated)' : 'Footages'}
          value={formatFootage(footage)}
          copyAs="footages"
        />
      )}
    </DetailGroup>
  );
}

PointFacts.propTypes = { result: landResultType.isRequired, fixAccuracyM: PropTypes.number };
