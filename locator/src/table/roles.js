/**
 * What a column can hold. `header` is matched against a header's letters and digits in lower case,
 * so that "Range Dir", "RANGE_DIR" and "rangeDir" are one. `many` roles may have several columns.
 */
export const ROLES = {
  label: {
    name: 'Label',
    many: true,
    header: /label|name|title|^well|permit|lease|parcel|^api|^id|id$|no$|num$|number|^site|^field/,
  },
  description: {
    name: 'Description',
    header: /legal|desc|locat|^loc$|plss|trs|^str(?![eua])|^land$|^pod$|^lld$|sect.*t.*r.*g/,
  },
  section: {
    name: 'Section',
    header: /^(?!.*(sub|qtr|quarter|qq)).*(sec(?!ond)|sct)|^s(c|no|num)?$/,
  },
  township: { name: 'Township', header: /town|tw[pns]|tship|tsp|tier|^t([nsw]|no|num)?$/ },
  townshipDir: {
    name: 'Township N/S',
    header: /(town|tw|tship|tsp|tier).*(dir|ns$|d$)|^t(d|dir|ns)$|^dir.*(town|tw)/,
  },
  range: { name: 'Range', header: /rang|rng|(^|[^a])rge|^r(g|an|n|no|num)?$/ },
  rangeDir: {
    name: 'Range E/W',
    header: /(rang|rng|rge).*(dir|ew$|d$)|^r(d|dir|ew)$|^dir.*(range|rng)|^(ew|dir)$/,
  },
  townshipRange: { name: 'Township and range', header: /(town|tw).*(range|rng|rge)|^tr$/ },
  part: {
    name: 'Quarter or part',
    many: true,
    header:
      /qtr|quar|qrt|qq|^q\d*$|^qual\d|aliq|sub(sec|div)|spot|^forty?|qsec|^14\d?$|^(160|40|10)|^call/,
  },
  letters: { name: 'ABCD quarters', many: true, header: /abcd|subsec|tract|letter/ },
  lot: { name: 'Lot', header: /^(gov\w*|gvt|g)?lots?(n\w*|id)?$/ },
  feet: {
    name: 'Footage',
    many: true,
    header: /foot|feet|ftg|^ft|ft(ns|ew)?$|dist(?!r)|coords?(ns|ew)|f[nsew]{1,2}l$|^from[nsew]/,
  },
  line: { name: 'Footage from', many: true, header: /(ns|ew)(dir|line)?$/ },
  meridian: { name: 'Meridian', header: /merid|^(base|prin\w*)?(pm|mer)(cd|code)?$|^m$/ },
  county: { name: 'County', header: /county|cnty|^c(o|ty)(name)?$/ },
  state: { name: 'State', header: /state|^stt?(cd|code|abbr)?$/ },
  latitude: { name: 'Latitude', header: /lat(?!e)|^y$|coordinates|gps/ },
  longitude: { name: 'Longitude', header: /lon|lng|^x$/ },
  note: { name: 'Note', many: true, header: /^notes?$|comment|remark|memo/ },
  list: { name: 'List', header: /^list$/ },
};

export const headerKey = (header) => header.toLowerCase().replace(/[^a-z0-9]/g, '');

const LONGEST_NAME = 40;

export function namesSomeRole(header) {
  const key = headerKey(header);
  return key.length <= LONGEST_NAME && Object.values(ROLES).some((role) => role.header.test(key));
}

export const columnsWith = (roles, role) => roles.flatMap((own, at) => (own === role ? [at] : []));

/** The roles with one column changed. A role for one column leaves the column that had it. */
export const withRole = (roles, column, role) =>
  roles.map((own, at) => {
    if (at === column) return role;
    return own === role && !ROLES[role]?.many ? null : own;
  });

/** Whether these roles can name any land. */
export const namesLand = (roles) =>
  roles.includes('description') ||
  roles.includes('latitude') ||
  (roles.includes('section') &&
    (roles.includes('townshipRange') || (roles.includes('township') && roles.includes('range'))));

/** A column's header, or else its letter in a spreadsheet. */
export function columnName(header, column) {
  const letters = (at) =>
    (at < 26 ? '' : letters(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));
  return header[column]?.trim() || `Column ${letters(column)}`;
}
