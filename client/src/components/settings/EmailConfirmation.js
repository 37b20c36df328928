import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { api } from '../../services/api';
import { useProfile } from '../../stores/accessStore';
import { showToast } from '../../stores/toastStore';
import Banner from '../common/Banner';

async function sendLink(email) {
  await api.post('/me/confirmation');
  showToast(`A link is on its way to ${email}`);
}

/** Asks for the email to be confirmed, until it is. */
export default function EmailConfirmation({ onlyIfWaiting = false }) {
  const { email, emailConfirmed, subscriptionWaiting } = useProfile() ?? {};
  const sending = useTask(sendLink);
  if (!subscriptionWaiting && (onlyIfWaiting || emailConfirmed !== false)) return null;

  const request = subscriptionWaiting
    ? 'Your subscription starts once you confirm your email. Open the link that we mailed you.'
    : 'Your email is not confirmed yet.';
  const action = {
    label: sending.running ? 'Sending…' : 'Send a new link',
    onPress: () => sending.running || sending.run(email),
  };
  return (
    <Banner kind={sending.error ? 'error' : 'notice'} action={action}>
      {sending.error ? `No link was sent. ${sending.error}` : request}
    </Banner>
  );
}

EmailConfirmation.propTypes = { onlyIfWaiting: PropTypes.bool };
