import { columnName } from '@land-locator/locator/src/table/roles';
import { STATE_CODES, STATES } from '@land-locator/plss';

const DIRECTIONS = {
  townshipDir: { N: 'North', S: 'South' },
  rangeDir: { E: 'East', W: 'West' },
};

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const stateQuestion = (plan) => ({
  label: 'State',
  options: STATE_CODES.map((value) => ({ value, label: STATES[value].name })),
  value: plan.state ?? plan.likelyState,
  answer: (state) => ({ state }),
});

function orderQuestion({ header }, { partColumns, quarterOrder }) {
  const [first, last] = [partColumns[0], partColumns.at(-1)].map((at) => columnName(header, at));
  const isOneCell = partColumns.length === 1;
  return {
    label: 'Largest quarter',
    options: optionsOf({
      'largest-first': isOneCell || first === last ? 'The one on the left' : first,
      'smallest-first': isOneCell || first === last ? 'The one on the right' : last,
    }),
    value: quarterOrder,
    isRequired: true,
    answer: (order) => ({ quarterOrder: order }),
  };
}

const codeQuestions = ({ header }, { roles, codes }, chosen = {}) =>
  Object.entries(codes).flatMap(([role, meanings]) =>
    Object.entries(meanings).map(([code, letter]) => ({
      label: `${code} in ${columnName(header, roles.indexOf(role))} means`,
      options: optionsOf(DIRECTIONS[role]),
      value: letter,
      answer: (meant) => ({ codes: { ...chosen, [role]: { ...chosen[role], [code]: meant } } }),
    })),
  );

/**
 * What the table leaves open, each with what the rows show, if anything, as its `value`.
 * `answer(value)` is the change to the user's choices.
 */
export function importQuestions(table, plan, choices) {
  if (plan.isOwnExport) return [];
  const hasOrder = plan.partColumns.length > 1 || plan.quarterOrder === 'largest-first';
  return [
    (plan.needsState || choices.state) && stateQuestion(plan),
    (hasOrder || choices.quarterOrder) && orderQuestion(table, plan),
    ...codeQuestions(table, plan, choices.codes),
  ].filter(Boolean);
}
