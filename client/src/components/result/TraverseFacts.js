import PropTypes from 'prop-types';
import { formatFeet } from '../../utils/format';
import { pointType } from '../../utils/propTypes';
import DetailGroup from './DetailGroup';
import FactRow from './FactRow';
import PlaceRow from './PlaceRow';

const misclosureInWords = (feet) =>
  feet < 0.1
    ? 'None: the courses end where they began'
    : `The courses end ${formatFeet(feet)} from where they began`;

export default function TraverseFacts({ traverse: { beginning, misclosureFeet } }) {
  const measured = Number.isFinite(misclosureFeet);
  if (!beginning && !measured) return null;
  return (
    <DetailGroup title="Metes and bounds">
      {beginning && <PlaceRow name="point of beginning" point={beginning} />}
      {measured && <FactRow label="Misclosure" value={misclosureInWords(misclosureFeet)} />}
    </DetailGroup>
  );
}

TraverseFacts.propTypes = {
  traverse: PropTypes.shape({ beginning: pointType, misclosureFeet: PropTypes.number }).isRequired,
};
