import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { reportError } from '../../services/crashReports';
import ProblemPage from './ProblemPage';

const renderWayBack = ({ resetErrorBoundary }) => (
  <ProblemPage
    message="Something went wrong on that screen. Your saved places are safe."
    actionLabel="Back to the start"
    onAction={() => resetErrorBoundary()}
  />
);

export default function CrashBoundary({ children }) {
  return (
    <ErrorBoundary fallbackRender={renderWayBack} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

CrashBoundary.propTypes = { children: PropTypes.node.isRequired };
