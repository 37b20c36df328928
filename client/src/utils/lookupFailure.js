const WORTH_RETRYING = ['offline', 'unreachable', 'timeout', 'server_error', 'rate_limited'];

const OWN_WORDS = {
  survey_not_installed:
    'Survey data for this area is not available yet. If you need it soon, contact support from Settings.',
};

/** What to show for a failed lookup: `{code, message, canRetry}`, and the `state` searched, if known. */
export const describeFailure = ({ code, message, state }) => ({
  code,
  state,
  message: OWN_WORDS[code] ?? message,
  canRetry: WORTH_RETRYING.includes(code),
});
