import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { LocatorError, missingFields, parseDescription } from '#plss';

/** How one reference row was read: `outcome` is 'exact', 'refused', 'incomplete' or 'other land'. */
function grade(row) {
  try {
    const { tracts, notices } = parseDescription(row.text);
    const isExpected = (tract) =>
      Object.entries(row.expect).every(([field, value]) => isDeepStrictEqual(tract[field], value));
    const miss = missingFields(tracts[0]).length > 0 ? 'incomplete' : 'other land';
    const exact = isExpected(tracts[0]) && (row.kind !== 'single' || tracts.length === 1);
    return { ...row, tracts, notices, outcome: exact ? 'exact' : miss };
  } catch (error) {
    if (!(error instanceof LocatorError)) throw error;
    return { ...row, tracts: [], notices: [error.message], outcome: 'refused' };
  }
}

const isExact = (row) => row.outcome === 'exact';
// A row gives only its first tract, so the check is that one and that more land follows it.
const hasSeveralPieces = ({ tracts }) =>
  tracts.length > 1 || (tracts[0].parts.length > 0 && tracts[0].lots.length > 0);

const CHECKS = [
  ['single', 'read exactly', isExact],
  ['single', 'not read as other land', (row) => row.outcome !== 'other land'],
  [
    'multi',
    'first tract exact, and the rest found',
    (row) => isExact(row) && hasSeveralPieces(row),
  ],
  [
    'ambiguous',
    'read right, refused or given a notice',
    (row) => isExact(row) || row.notices.length > 0,
  ],
];

export async function report(referenceDir) {
  const lines = await readFile(path.join(referenceDir, 'descriptions.jsonl'), 'utf8');
  const rows = lines
    .trim()
    .split('\n')
    .map((line) => grade(JSON.parse(line)));
  console.log(`Descriptions (${rows.length}; the expected readings are model-labelled)`);
  for (const [kind, name, passes] of CHECKS) {
    const ofKind = rows.filter((row) => row.kind === kind);
    const misses = ofKind.filter((row) => !passes(row));
    console.log(`  ${kind}: ${name}: ${ofKind.length - misses.length} of ${ofKind.length}`);
    for (const row of misses) console.log(`    ${row.outcome}: ${row.text}`);
  }

  console.log('  Tracts found in each multi, beside its note:');
  for (const row of rows.filter(({ kind }) => kind === 'multi')) {
    console.log(`    ${row.tracts.length}: ${row.note}`);
  }
  const noticed = rows.filter((row) => row.kind !== 'ambiguous' && row.notices.length > 0);
  console.log(`  single or multi with a notice: ${noticed.length}`);
  for (const row of noticed) console.log(`    ${row.text}\n      ${row.notices.join('\n      ')}`);
}
