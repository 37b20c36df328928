import { COUNTY_NAMES } from './countyNames.js';
import { Dictionary } from './dictionary.js';

/** Entries are `{name, states}`. */
export const COUNTIES = new Dictionary();

const statesByName = new Map();
for (const [state, names] of Object.entries(COUNTY_NAMES)) {
  for (const name of names) statesByName.set(name, [...(statesByName.get(name) ?? []), state]);
}

for (const [name, states] of statesByName) {
  const phrase = name
    .replace(/([a-zO])'?([A-Z])/g, '$1 $2')
    .replace('.', '')
    .toLowerCase();
  COUNTIES.add(phrase, { name, states });
  if (phrase.startsWith('st ')) COUNTIES.add(phrase.replace('st', 'saint'), { name, states });
}
