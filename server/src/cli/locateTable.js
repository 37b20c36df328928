import { Option } from 'commander';

const collect = (value, earlier = []) => [...earlier, value];

export const addTableOptions = (command) =>
  command
    .option('--table <file>', 'locate each row of a CSV, tab-separated or .xlsx file; - is stdin')
    .option('--sheet <name>', "with --table: the workbook's sheet to read")
    .option(
      '--column <column=role>',
      'with --table: what a column holds, such as Sec=section or C=ignore',
      collect,
    )
    .option('--code <column:code=letter>', 'with --table: a direction, such as Dir:2=W', collect)
    .addOption(
      new Option(
        '--quarter-order <order>',
        'with --table: how its quarters run, from left to right',
      ).choices(['smallest-first', 'largest-first']),
    );

/** The table's libraries are loaded only now, so that other commands start without them. */
export const answerTable = async (lookup, options) =>
  (await import('./table/answerTable.js')).answerTable(lookup, options);
