import { hash } from 'node:crypto';

/** The only form in which tokens, and the names of those who are counted, are stored. */
export const digest = (text) => hash('sha256', text, 'base64url');
