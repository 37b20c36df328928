import path from 'node:path';
import { Eta } from 'eta';
import { PASSWORD_LENGTH } from '../auth/passwords.js';
import { PAGES } from './paths.js';

export const ASSETS_DIR = path.join(import.meta.dirname, 'assets');

const templates = new Eta({ views: path.join(import.meta.dirname, 'views'), cache: true });

export const renderPage = (view, values) =>
  templates.render(view, { pages: PAGES, passwordLength: PASSWORD_LENGTH, ...values });
