const PROBLEMS = {
  offline: 'Waiting for a signal',
  server: 'The server is not answering. Trying again soon.',
  full: 'This phone is too full. Free some space and try again.',
  damaged: 'The download was damaged. Download it again.',
  newer: 'Update the app to use this download.',
  unlisted: 'Survey data for this state is not available yet.',
  unsaved: 'This phone could not store the download. Try again.',
};

const megabytes = (bytes) =>
  bytes < 9.95e6 ? Math.max(bytes / 1e6, 0.1).toFixed(1) : Math.round(bytes / 1e6);

const formatSize = (bytes) => `${megabytes(bytes)} MB`;

function transferWords({ phase, problem, part, listed }) {
  if (phase === 'checking') return 'Checking…';
  const done =
    part && listed && `${part.size ? megabytes(part.size) : 0} of ${formatSize(listed.bytes)}`;
  if (phase) return done ?? 'Starting…';
  return [PROBLEMS[problem] ?? 'Waiting its turn', done].filter(Boolean).join('\n');
}

/**
 * How a state's row reads: `{words, isError, progress, action, wayOut}`. `listed` is its entry in
 * the catalog, and `isKnown` says that there is a catalog.
 */
export function describePack({ pack, part, phase, problem, listed, isKnown, isWanted }) {
  if (isWanted) {
    return {
      words: transferWords({ phase, problem, part, listed }),
      progress: part && listed ? Math.min(part.size / listed.bytes, 1) : 0,
      action: problem && 'Resume',
      wayOut: 'Cancel',
    };
  }
  const row = { isError: Boolean(problem), wayOut: pack && 'Remove' };
  const saying = (words, action) => ({ ...row, words: PROBLEMS[problem] ?? words, action });
  if (!pack) {
    if (listed) return saying(formatSize(listed.bytes), 'Download');
    return isKnown ? saying('Not available yet') : saying('Not downloaded', 'Download');
  }
  if (isKnown && !listed) return saying(`Out of date · ${formatSize(pack.size)}`);
  if (listed && listed.version !== pack.version) {
    return saying(`Newer data · ${formatSize(listed.bytes)}`, 'Update');
  }
  return { ...saying(`Works offline · ${formatSize(pack.size)}`), isReady: true };
}
