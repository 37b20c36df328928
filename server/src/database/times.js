/** SQLite returns times as ISO text and PostgreSQL as Dates; both accept ISO text. */
export const isoTime = (time) => (time === null ? null : new Date(time).toISOString());

export const isoNow = () => isoTime(Date.now());
