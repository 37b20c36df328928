import { parseArgs } from 'node:util';

const REPORTS = [
  'grid',
  'survey',
  'counties',
  'descriptions',
  'cases',
  'land',
  'footages',
  'tables',
  'full-size',
];

const { values, positionals } = parseArgs({
  options: { only: { type: 'string' }, 'held-out': { type: 'boolean' } },
  allowPositionals: true,
});
if (positionals.length !== 1 || (values.only && !REPORTS.includes(values.only))) {
  console.error(
    `Usage: npm run accuracy -- REFERENCE_FOLDER [--only ${REPORTS.join('|')}] [--held-out]`,
  );
  process.exit(2);
}

for (const name of values.only ? [values.only] : REPORTS) {
  const { report } = await import(`./${name}.js`);
  await report(positionals[0], { heldOut: values['held-out'] });
}
