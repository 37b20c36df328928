import { soleDirections, STATE_CODES, STATES } from '@land-locator/plss';
import fc from 'fast-check';
import { blankForm, formProblems, meridianChange } from '../../src/utils/searchForm';

const STATE_MERIDIANS = STATE_CODES.flatMap((state) =>
  STATES[state].meridians.map((meridian) => [state, meridian]),
);

test('a direction that filled itself in never survives into another survey', () => {
  const journey = fc.array(fc.constantFrom(...STATE_MERIDIANS), { minLength: 1 });
  const endsAsItsOwn = (choices) => {
    const { townshipDir, rangeDir } = choices.reduce(
      (values, choice) => ({ ...values, ...meridianChange(values, ...choice) }),
      blankForm(),
    );
    const sole = soleDirections(...choices.at(-1));
    expect({ townshipDir, rangeDir }).toEqual({ townshipDir: null, rangeDir: null, ...sole });
  };
  fc.assert(fc.property(journey, endsAsItsOwn), { seed: 14 });
});

test('no typed text makes a form’s check throw', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'0123456789 ,.-−°\'"NSEWTR/¼\n'),
    maxLength: 24,
  });
  const mode = fc.constantFrom('section', 'quarter', 'latlon', 'mtrs');
  const fields = fc.record({ mode, township: typed, lat: typed, lon: typed, text: typed });
  fc.assert(
    fc.property(fields, (values) => {
      expect(() => formProblems({ ...blankForm('KS'), ...values })).not.toThrow();
    }),
    { seed: 14, numRuns: 1000 },
  );
});
