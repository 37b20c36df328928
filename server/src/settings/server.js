import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from '../operatorError.js';
import { commonSettings } from './common.js';

const DEFAULT_WEB_DIR = fileURLToPath(new URL('../../../client/dist', import.meta.url));
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const rateLimit = (fallback) => wholeNumber(1, 1e12).default(fallback);
const secret = z.string().min(32, 'must be at least 32 characters').optional();
const emailAddress = z.email('must be an email address').optional();
const address = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https:// or http://',
  abort: true,
});
const origin = address
  .refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'must have no path')
  .transform((text) => new URL(text).origin);
const commaList = z.string().transform((text) => text.split(/\s*,\s*/));
const proxies = z.union(
  [
    wholeNumber(0, 9),
    commaList.pipe(
      z.array(
        z.union([
          z.enum(['loopback', 'linklocal', 'uniquelocal']),
          z.ipv4(),
          z.ipv6(),
          z.cidrv4(),
          z.cidrv6(),
        ]),
      ),
    ),
  ],
  'must be the number of proxies in front of the server, or a list of their addresses',
);

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  APP_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIR),
  TRUST_PROXY: proxies.optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  AUTH_SECRET: secret,
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: emailAddress,
  SUPPORT_EMAIL: emailAddress,
  PRIVACY_URL: address.optional(),
  WEBSITE_URL: address.optional(),
  WEBSITE_CLIENT_ID: z
    .string()
    .regex(
      /^(?!land-locator-app$)[\w.-]+$/,
      "must be letters, digits and dashes, and not the app's",
    )
    .default('land-locator-website'),
  WEBSITE_CLIENT_SECRET: secret,
  WEBSITE_REDIRECT_URL: address.optional(),
  SUBSCRIPTION_SECRET: secret,
  RATE_LIMIT_SIGN_UP: rateLimit(100),
  RATE_LIMIT_SIGN_IN: rateLimit(300),
  RATE_LIMIT_WRONG_PASSWORD: rateLimit(10),
  RATE_LIMIT_TOKENS: rateLimit(1200),
  RATE_LIMIT_LOOKUPS: rateLimit(3000),
  RATE_LIMIT_SYNC: rateLimit(30_000),
});

function productionFaults(values) {
  const missing = ['AUTH_SECRET', 'PUBLIC_URL', 'SMTP_URL', 'SUPPORT_EMAIL'].filter(
    (name) => !values[name],
  );
  const plainHttp = [
    'PUBLIC_URL',
    'APP_ORIGINS',
    'PRIVACY_URL',
    'WEBSITE_URL',
    'WEBSITE_REDIRECT_URL',
  ].filter((name) => [values[name]].flat().some((text) => /^http:/i.test(text)));
  return [
    ...missing.map((name) => `${name} is required in production`),
    ...plainHttp.map((name) => `${name} must start with https:// in production`),
  ];
}

function refuse(faults) {
  if (faults.length > 0) throw new OperatorError(`Check the settings: ${faults.join('; ')}.`);
}

function readValues(env, production) {
  // A copied .env.example leaves settings blank, which means unset.
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: values, error } = environment.safeParse(Object.fromEntries(given));
  if (error) refuse(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`));
  if (production) refuse(productionFaults(values));
  if (Boolean(values.WEBSITE_CLIENT_SECRET) !== Boolean(values.WEBSITE_REDIRECT_URL)) {
    refuse(['WEBSITE_CLIENT_SECRET and WEBSITE_REDIRECT_URL must be set together']);
  }
  return values;
}

/** The settings of `serve` and the account commands. Faults are named, but values never are. */
export function serverSettings(env = process.env) {
  const common = commonSettings(env);
  const values = readValues(env, common.production);
  return {
    ...common,
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL,
    appOrigins: values.APP_ORIGINS,
    webDir: path.resolve(values.WEB_DIR),
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    databaseUrl: values.DATABASE_URL,
    authSecret: values.AUTH_SECRET,
    supportEmail: values.SUPPORT_EMAIL ?? null,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? values.SUPPORT_EMAIL ?? 'land-locator@localhost',
    privacyUrl: values.PRIVACY_URL,
    websiteUrl: values.WEBSITE_URL,
    websiteClient: values.WEBSITE_CLIENT_SECRET && {
      id: values.WEBSITE_CLIENT_ID,
      secret: values.WEBSITE_CLIENT_SECRET,
      redirectUrl: values.WEBSITE_REDIRECT_URL,
    },
    subscriptionSecret: values.SUBSCRIPTION_SECRET,
    rateLimits: {
      signUp: values.RATE_LIMIT_SIGN_UP,
      signIn: values.RATE_LIMIT_SIGN_IN,
      wrongPassword: values.RATE_LIMIT_WRONG_PASSWORD,
      tokens: values.RATE_LIMIT_TOKENS,
      lookups: values.RATE_LIMIT_LOOKUPS,
      sync: values.RATE_LIMIT_SYNC,
    },
  };
}
