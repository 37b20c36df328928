import PropTypes from 'prop-types';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Page from './Page';

export default function ProblemPage({ message, actionLabel, onAction }) {
  return (
    <Page>
      <EmptyState icon="alert-circle-outline" message={message}>
        <ActionButton label={actionLabel} icon="refresh" onPress={onAction} />
      </EmptyState>
    </Page>
  );
}

ProblemPage.propTypes = {
  message: PropTypes.string.isRequired,
  actionLabel: PropTypes.string.isRequired,
  onAction: PropTypes.func.isRequired,
};
