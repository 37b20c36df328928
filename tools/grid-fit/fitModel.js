import { encodeModel } from '../../server/src/survey/grid/modelFile.js';
import { NO_SLACK, territoryNamed } from '../../server/src/survey/grid/territory.js';
import { fitSurvey } from './fitSurvey.js';
import { groupBy } from './statistics.js';
import { SURVEYS } from './surveys.js';

// A point this far outside every survey that could hold its name is mistyped.
const STRAY_M = 15000;

const isBetween = (value, [low, high]) => value > low && value < high;

/** Each survey's points. Where a state has two surveys on one meridian, the position decides. */
function controlBySurvey(control) {
  const homes = SURVEYS.flatMap((survey) =>
    survey.territories.map((name) => ({ survey, territory: territoryNamed(name) })),
  );
  return groupBy(control, ({ state, tract, u, v, lon, lat }) => {
    const [best] = homes
      .filter(
        ({ survey, territory }) =>
          territory.state === state &&
          survey.meridian === tract.meridian &&
          isBetween(u, survey.ranges) &&
          isBetween(v, survey.townships),
      )
      .map(({ survey, territory }) => ({ survey, depth: territory.depthAt(lon, lat, NO_SLACK) }))
      .sort((a, b) => b.depth - a.depth);
    return best?.depth > -STRAY_M ? best.survey : null;
  });
}

/** The text of the model file. The same control always gives the same text. */
export function fitModel(control) {
  const points = controlBySurvey(control);
  return encodeModel(SURVEYS.map((survey) => fitSurvey(survey, points.get(survey) ?? [])));
}
