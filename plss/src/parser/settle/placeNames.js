import { invalidQuery } from '../../errors.js';
import { AND, COMMA, IN, linked, OF, SEMICOLON } from '../links.js';

const NAME_PARTS = [
  'word',
  'name',
  'aside',
  'number',
  'subdivision',
  'townshipWord',
  'unknownCounty',
];

/** Whether a county's name is only part of another: "Smith farm", "Grant 1-14H", "north of Lincoln". */
function isOtherName(items, index) {
  const [before, item, after] = [items[index - 1], items[index], items[index + 1]];
  const apart = COMMA | SEMICOLON | AND | IN;
  if (NAME_PARTS.includes(after?.kind) && !linked(after, apart)) return true;
  if (['travel', 'region', 'unread'].includes(before?.kind) && linked(item, OF)) return true;
  return (before?.kind === 'word' || before?.kind === 'unread') && !linked(item, apart);
}

/** Settles bare county names, states outside the nine, and "Principal Meridian" with no name. */
export function settlePlaceNames(items, report) {
  let named;
  const namedItems = () =>
    (named ??= items.filter(({ kind }) => kind === 'state' || kind === 'meridian'));
  items.forEach((item, index) => {
    if (item.kind === 'name') {
      item.kind = isOtherName(items, index) ? 'word' : 'county';
    } else if (item.kind === 'otherState') {
      const county = item.value;
      if (items[index + 1]?.kind === 'townshipWord') item.kind = 'word';
      else if (namedItems().some(({ value }) => county?.states.includes(value)))
        item.kind = 'county';
      else {
        const hint = county
          ? ` For the county, write “${county.name} County”.`
          : ' Check the state.';
        throw invalidQuery(`${report.quote(item)} is outside the nine supported states.${hint}`);
      }
    } else if (item.kind === 'principal') {
      const onlyMontana = namedItems().every(({ value }) => value === 'MT');
      const isMontanas = onlyMontana && (item.value === 'principal' || namedItems().length > 0);
      Object.assign(item, isMontanas ? { kind: 'meridian', value: 20 } : { kind: 'aside' });
    }
  });
}
