export const STATE_WORDS = {
  CO: 'colorado, colo',
  IA: 'iowa, ia',
  KS: 'kansas, ks, kan, kans',
  MN: 'minnesota, mn, minn',
  MT: 'montana, mt, mont',
  NE: 'nebraska, neb, nebr',
  ND: 'north dakota, n d, n dak, n dakota, no dak',
  OK: 'oklahoma, ok, okla',
  SD: 'south dakota, s d, s dak, s dakota, so dak',
};

export const OTHER_STATES = `
  alabama, alaska, arizona, arkansas, california, connecticut, delaware, florida, georgia, hawaii,
  idaho, illinois, indiana, kentucky, louisiana, maine, maryland, massachusetts, michigan,
  mississippi, missouri, nevada, new hampshire, new jersey, new mexico, new york, north carolina,
  ohio, oregon, pennsylvania, rhode island, south carolina, tennessee, texas, utah, vermont,
  virginia, washington, west virginia, wisconsin, wyoming, alberta, manitoba, saskatchewan,
  ak, ar, ariz, ark, az, ca, calif, fla, il, mich, mo, n m, n mex, nev, nv, tex, tx, ut, wa, wi, wis,
  wisc, wy, wyo`;

/** Codes that are also everyday words, so they name a state only as in "Ada County, ID". */
export const WORDLIKE_STATE_CODES = /^(AL|FL|ID|IN|LA|MI|MS|OH|OR)$/;

/** Abbreviations that are a meridian on their own. */
export const MERIDIAN_INITIALS = {
  7: 'b h m, b h p m',
  11: 'c m, c b m, c b and m',
  17: 'i m, i b m, i b and m, i p m',
  20: 'm p m, p m m, m m, mtm',
  23: 'n m p m, n m m',
  31: 'u m, u p m',
};

/** Names that come before the word "Meridian". */
export const MERIDIAN_NAMES = {
  7: 'black hills',
  11: 'cimarron, cimmaron, cimaron, cim',
  17: 'indian, ind',
  20: 'montana, mont, mt',
  23: 'new mexico, n m, n mex',
  31: 'ute',
};

export const OTHER_MERIDIANS = `
  boise, chickasaw, choctaw, copper river, fairbanks, gila and salt river, salt river, humboldt,
  huntsville, kateel river, louisiana, michigan, mount diablo, mt diablo, navajo, salt lake,
  san bernardino, seward, st helena, st stephens, tallahassee, uinta, uintah, uintah special, umiat,
  washington, willamette, wind river`;

export const OTHER_MERIDIAN_INITIALS = `
  b m, g and s r m, g and s r b and m, gsrm, m d m, m d b and m, s b m, s b b and m, s l m,
  s l b and m, u s m, w m, w r m`;
