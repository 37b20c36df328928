import path from 'node:path';
import express from 'express';
import { renderPage } from '../pages/render.js';

// Expo puts a hash of the content in the name of every bundle and asset.
const HASHED_NAME = /[-.][0-9a-f]{32}\b/;

function allowCaching(res, file) {
  const isHashed = HASHED_NAME.test(path.basename(file));
  res.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The app's web build, or a plain page where there is none. */
export function webAppRoutes({ webDir }) {
  const router = express.Router();
  const files = express.static(webDir, { setHeaders: allowCaching, redirect: false });

  // The sign-in popup lands here, and the app's own page closes it.
  router.get('/auth', (req, _res, next) => {
    req.url = '/index.html';
    next();
  });
  router.use(files);
  router.get(['/', '/index.html'], (_req, res) => res.send(renderPage('home')));

  return router;
}
