import PropTypes from 'prop-types';
import { landResultType } from '../../utils/propTypes';
import CornerList from './CornerList';
import LandDiagrams from './LandDiagrams';
import LandFacts from './LandFacts';

export default function ResultDetails({ result, sections, onOpen }) {
  return (
    <>
      <LandFacts result={result} />
      <CornerList result={result} />
      <LandDiagrams result={result} sections={sections} onOpen={onOpen} />
    </>
  );
}

ResultDetails.propTypes = {
  result: landResultType.isRequired,
  sections: PropTypes.array.isRequired,
  onOpen: PropTypes.func.isRequired,
};
