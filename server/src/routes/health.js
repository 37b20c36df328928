import express from 'express';

export const healthRoutes = ({ checkHealth }) =>
  express.Router().get('/health', async (_req, res) => {
    await checkHealth();
    res.json({ status: 'ok' });
  });
