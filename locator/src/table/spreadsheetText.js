// Papa's own pattern misses a formula that runs over several lines. Text that already has an
// apostrophe before a formula gets another, so that taking one off always gives the text back.
const FORMULA = String.raw`'*(\s*[=+\-@]|[\t\r])`;
const SIGNED_NUMBER = String.raw`\s*[-+]\d*[.,]?\d+\s*$`;
const ESCAPED = new RegExp(`^'(?=${FORMULA})`);

/** Cells that a spreadsheet would run, for Papa's `escapeFormulae`, which adds an apostrophe. */
export const STARTS_A_FORMULA = new RegExp(`^${FORMULA}`);

/** The same for cells whose type is not known, where a number such as a longitude must stay one. */
export const IS_A_FORMULA = new RegExp(`^(?!${SIGNED_NUMBER})${FORMULA}`);

/** Without it, Excel reads "¼" as two other characters. */
export const BYTE_ORDER_MARK = '\ufeff';

export const withoutEscape = (text) => text.replace(ESCAPED, '');
