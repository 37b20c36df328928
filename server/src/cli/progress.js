const TERMINAL_INTERVAL_MS = 250;
const LOG_INTERVAL_MS = 15_000;
const STEADY_RATE_MS = 2000;
const CLEAR_LINE = '\r\x1b[K';

export const formatCount = (count) => count.toLocaleString('en-US');
export const formatMegabytes = (bytes) => `${(bytes / 1e6).toFixed(1)} MB`;

function formatDuration(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  if (seconds < 90) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Work that was `resumed` took no time in this run, so it does not count towards the rate. */
export function describeProgress({ task, done, resumed = 0, total, unit }, elapsedMs) {
  if (!total) return `${task}…`;
  const amounts =
    unit === 'bytes'
      ? `${formatMegabytes(done)} of ${formatMegabytes(total)}`
      : `${formatCount(done)} of ${formatCount(total)} ${unit} in all`;
  const line = `${task}: ${amounts} (${Math.min(100, Math.floor((100 * done) / total))}%)`;
  if (done <= resumed || done >= total || elapsedMs < STEADY_RATE_MS) return line;
  return `${line}, about ${formatDuration((elapsedMs * (total - done)) / (done - resumed))} left`;
}

/** One line that updates in a terminal, or an occasional line in a log. */
export function createProgress(stream = process.stderr) {
  const startedAt = performance.now();
  const interval = stream.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  let shownAt = -Infinity;
  let shownTask;
  return {
    update(progress) {
      const now = performance.now();
      if (progress.done === (progress.resumed ?? 0)) return;
      if (progress.task === shownTask && now - shownAt < interval) return;
      [shownAt, shownTask] = [now, progress.task];
      const line = describeProgress(progress, now - startedAt);
      stream.write(stream.isTTY ? CLEAR_LINE + line : `${line}\n`);
    },
    clear() {
      if (stream.isTTY) stream.write(CLEAR_LINE);
    },
  };
}
