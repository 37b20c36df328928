import PropTypes from 'prop-types';
import { useSingleTap } from '../../hooks/useSingleTap';
import { navigateTo } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { capitalize, formatCoordinates } from '../../utils/format';
import { pointType } from '../../utils/propTypes';
import RoundButton from '../common/RoundButton';
import FactRow from './FactRow';

/** A named spot on the land, to copy or to drive to. */
export default function PlaceRow({ name, point }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const navigate = useSingleTap(navigateTo);
  return (
    <FactRow label={capitalize(name)} value={formatCoordinates(point, coordFormat)} copyAs={name}>
      <RoundButton
        plain
        label={`Navigate to the ${name}`}
        icon="navigate-outline"
        onPress={() => navigate(point)}
      />
    </FactRow>
  );
}

PlaceRow.propTypes = { name: PropTypes.string.isRequired, point: pointType.isRequired };
