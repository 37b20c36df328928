import express from 'express';

export function healthRoutes({ checkHealth }) {
  // Anyone may ask, so callers share the write that is under way.
  let check = null;
  return express.Router().get('/health', async (_req, res) => {
    await (check ??= checkHealth().finally(() => (check = null)));
    res.json({ status: 'ok' });
  });
}
