/** SQLite returns times as ISO text and PostgreSQL as Dates; both accept ISO text. */
export const isoTime = (time) => (time === null ? null : new Date(time).toISOString());

export const isoNow = () => isoTime(Date.now());

export const isoIn = ({ days = 0, seconds = 0 }) =>
  isoTime(Date.now() + (days * 86_400 + seconds) * 1000);
