import { LINKS } from '../services/links.js';

const paragraphs = (...texts) => `${texts.filter(Boolean).join('\n\n')}\n`;

/** The mail for each kind of link. Nothing that a user typed goes into it. */
export const MESSAGES = {
  confirm: (url, { subscriptionWaiting }) => ({
    subject: 'Confirm your email',
    text: paragraphs(
      'Open this link to confirm the email of your Land Description Locator account:',
      url,
      subscriptionWaiting && 'Your subscription starts as soon as you do.',
      `The link works for ${LINKS.confirm.days} days. If you did not create the account, you can ` +
        'ignore this mail, or use the link to choose a new password and make the account yours.',
    ),
  }),
  reset: (url) => ({
    subject: 'Choose a new password',
    text: paragraphs(
      'Open this link to choose a new password for your Land Description Locator account:',
      url,
      `The link works once, for ${LINKS.reset.days * 24} hours. If you did not ask for it, ` +
        'ignore this mail, and your password stays as it is.',
    ),
  }),
};
