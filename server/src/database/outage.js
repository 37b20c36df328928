const NETWORK = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOST|NET)/;
// Connection, sign-in, missing database, resources, not ready, shutdown, disk, read-only, deadlock.
const POSTGRES = /^((08|28|3D|53|55|57|58)[0-9A-Z]{3}|25006|25P03|40P01)$/;
const SQLITE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/;
// The pg driver gives these no code.
const PG_DRIVER = /^(Connection terminated|timeout e|Query read timeout|Client .* not queryable)/;

/** Whether an error means that the database is out of reach for now, not that we misused it. */
export const isOutage = ({ code, message }) =>
  [NETWORK, POSTGRES, SQLITE].some((codes) => codes.test(code)) || PG_DRIVER.test(message);
