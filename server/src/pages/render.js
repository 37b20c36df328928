import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { PASSWORD_LENGTH } from '../auth/passwords.js';
import { PURGE_AFTER_DAYS } from '../services/accounts.js';
import { PAGES } from './paths.js';

const folder = (name) => fileURLToPath(new URL(name, import.meta.url));

export const ASSETS_DIR = folder('assets');

const templates = new Eta({ views: folder('views'), cache: true });

export const renderPage = (view, values) =>
  templates.render(view, {
    pages: PAGES,
    passwordLength: PASSWORD_LENGTH,
    purgeDays: PURGE_AFTER_DAYS,
    ...values,
  });
