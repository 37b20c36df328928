export const PAGES = {
  start: '/account/start',
  signIn: '/account/sign-in',
  create: '/account/create',
  forgot: '/account/forgot-password',
  reset: '/account/reset-password',
  confirm: '/account/confirm-email',
  deletion: '/account/delete',
  privacy: '/privacy',
  support: '/support',
  problem: '/account/problem',
  assets: '/account/assets',
};
