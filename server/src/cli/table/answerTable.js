import { createReadStream } from 'node:fs';
import {
  locateRows,
  namesLand,
  openTable,
  planTable,
  TABLE_LIMITS,
  tooLarge,
} from '#locator/table';
import { LocatorError } from '#plss';
import { OperatorError } from '../../operatorError.js';
import { print } from '../standardStreams.js';
import { describeTablePlan } from './describeTablePlan.js';
import { tableChoices } from './tableChoices.js';
import { csvHeader, csvRows } from './tableCsv.js';

async function readBytes(path) {
  const chunks = [];
  let size = 0;
  try {
    for await (const chunk of path === '-' ? process.stdin : createReadStream(path)) {
      size += chunk.length;
      if (size > TABLE_LIMITS.bytes) throw tooLarge();
      chunks.push(chunk);
    }
  } catch (error) {
    throw error.syscall ? new OperatorError(`Cannot read ${path}: ${error.message}`) : error;
  }
  return Buffer.concat(chunks);
}

const jsonLines = (rows) => rows.map(({ answer }) => `${JSON.stringify(answer)}\n`).join('');

const hasFailed = ({ answer }) => (answer.tracts ?? [answer]).some(({ error }) => error);

async function locateTable(lookup, options) {
  if (options.words.length > 0) throw new OperatorError('Give either text or --table, not both.');
  const table = await openTable(await readBytes(options.table), options);
  const lookUp = (queries) => lookup.answer('batch', { queries }).answers;
  const plan = await planTable(table, tableChoices(table, options), lookUp);
  console.error(describeTablePlan(table, plan).join('\n'));
  if (!plan.isOwnExport && !namesLand(plan.roles)) {
    throw new OperatorError(
      'Found no description, coordinates, or section, township and range. Name them, as in --column B=section.',
    );
  }

  if (!options.json) await print(csvHeader(table));
  let failed = 0;
  for await (const rows of locateRows(table, plan, lookUp)) {
    failed += rows.filter(hasFailed).length;
    await print(options.json ? jsonLines(rows) : csvRows(table, rows));
  }
  console.error(`Located ${table.rows.length - failed} of ${table.rows.length} rows.`);
  if (failed > 0) process.exitCode = 1;
}

/** `locate --table`. What was guessed goes to standard error, and the rows to standard output. */
export const answerTable = (lookup, options) =>
  locateTable(lookup, options).catch((error) => {
    throw error instanceof LocatorError ? new OperatorError(error.message) : error;
  });
