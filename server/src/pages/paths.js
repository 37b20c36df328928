export const PAGES = {
  start: '/account/start',
  signIn: '/account/sign-in',
  create: '/account/create',
  forgot: '/account/forgot-password',
  reset: '/account/reset-password',
  problem: '/account/problem',
  assets: '/account/assets',
};
