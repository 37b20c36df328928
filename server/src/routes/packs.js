import { Router } from 'express';
import { LocatorError } from '#plss';

const REFUSED_CONDITIONS = [412, 416];

function sendPack(res, { file, version }, next) {
  const options = {
    headers: { 'Content-Type': 'application/octet-stream', ETag: `"${version}"` },
    // Only the ETag is the same on every server.
    lastModified: false,
    cacheControl: false,
    // DATA_DIR may lie under a folder such as .local.
    dotfiles: 'allow',
  };
  res.sendFile(file, options, (error) => {
    if (!error || res.headersSent || error.code === 'ECONNABORTED') return;
    if (REFUSED_CONDITIONS.includes(error.status)) res.status(error.status).end();
    else next(new Error('A pack could not be sent', { cause: error }));
  });
}

export function packRoutes({ packs, subscribed }) {
  return Router()
    .get('/packs', subscribed, async (_req, res) => {
      const all = await packs.list();
      res.json({ packs: all.map(({ state, version, bytes }) => ({ state, version, bytes })) });
    })
    .get('/packs/:state', subscribed, async (req, res, next) => {
      const wanted = req.params.state.toUpperCase();
      const pack = (await packs.list()).find(({ state }) => state === wanted);
      if (!pack) throw new LocatorError('not_found', 'There is no pack for this state');
      sendPack(res, pack, next);
    });
}
