import PropTypes from 'prop-types';
import { withCommas } from '../../utils/format';
import ActionButton from '../common/ActionButton';
import ChoiceDialog from '../shell/ChoiceDialog';

const MOST_LISTED = 50;

/** Offers the places that share one spot on the map. */
export default function PlaceChooser({ places, onChoose, onCancel }) {
  return (
    <ChoiceDialog
      title={`${withCommas(places.length)} places here`}
      message={
        places.length > MOST_LISTED
          ? `These are the first ${MOST_LISTED}. Filter your favourites to find another.`
          : 'Choose one to open.'
      }
      onCancel={onCancel}
    >
      {places.slice(0, MOST_LISTED).map((place) => (
        <ActionButton
          key={place.id}
          kind="outlined"
          label={place.label}
          onPress={() => onChoose(place)}
        />
      ))}
    </ChoiceDialog>
  );
}

PlaceChooser.propTypes = {
  places: PropTypes.array.isRequired,
  onChoose: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
