import express from 'express';
import { PAGES } from '../pages/paths.js';
import { ASSETS_DIR, renderPage } from '../pages/render.js';

// The signed authorization request rides along from page to page.
const searchOf = (req) => req.url.replace(/^[^?]*/, '');

export function pageRoutes({ supportEmail, privacyUrl, websiteUrl }) {
  const router = express.Router();
  const page =
    (view, status = 200) =>
    (req, res) =>
      res.status(status).send(renderPage(view, { search: searchOf(req), supportEmail }));
  const pageOr = (url, view) => (url ? (_req, res) => res.redirect(url) : page(view));
  const problem = page('problem', 400);
  const startedByClient = (req, res, next) => (req.query.sig ? next() : problem(req, res));

  router.get(PAGES.start, startedByClient, (req, res) =>
    page(req.query.screen === 'create' ? 'create' : 'signIn')(req, res),
  );
  router.get(PAGES.signIn, startedByClient, page('signIn'));
  router.get(PAGES.create, startedByClient, page('create'));
  router.get(PAGES.forgot, page('forgot'));
  router.get(PAGES.reset, page('reset'));
  router.get(PAGES.confirm, page('confirm'));
  router.get(PAGES.deletion, page('deletion'));
  router.get(PAGES.support, page('contact'));
  router.get(PAGES.privacy, pageOr(privacyUrl, 'privacy'));
  router.get(PAGES.problem, problem);
  router.get('/website', pageOr(websiteUrl, 'website'));
  router.use(PAGES.assets, express.static(ASSETS_DIR));

  return router;
}
