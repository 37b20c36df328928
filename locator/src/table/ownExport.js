import { readNumber, readPoint } from './cells.js';
import { readText } from './readText.js';
import { withoutEscape } from './spreadsheetText.js';

// Every release's export has these.
const MARKS = ['label', 'note', 'description', 'mtrs', 'state', 'point_latitude', 'notices'];

const namesOf = (header) => header.map((name) => name.trim().toLowerCase());

/** Whether this is the app's own CSV, whose columns need no guessing. */
export const isOwnExport = ({ header }) => MARKS.every((name) => namesOf(header).includes(name));

/** Reads a row of the app's own CSV, as `createRowReader` does any other. */
export function createOwnRowReader({ header }) {
  const names = namesOf(header);
  return (cells) => {
    const field = (name) => withoutEscape(cells[names.indexOf(name)] ?? '');
    const text = field('legal_description') || field('mtrs') || field('description');
    const [tract] = readText(text)?.tracts ?? [];
    const isCalled = Boolean(tract?.footage || tract?.point);
    const point = isCalled ? null : readPoint(field('point_latitude'), field('point_longitude'));
    const created = new Date(field('created_at'));
    return {
      query: { text, state: field('state'), point: point ?? undefined },
      words: {
        label: field('label'),
        note: field('note'),
        list: names.includes('list') ? field('list') || null : undefined,
        createdAt: created <= Date.now() ? created.toISOString() : undefined,
      },
      notices: field('notices').split('\n'),
      isWithin: field('extent') === 'within',
      statedAcres: readNumber(field('stated_acres')),
    };
  };
}
