/** Logs the route's pattern, never the address: that holds search text, coordinates or codes. */
export const requestLog = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    log.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - startedAt),
    });
  });
  next();
};
