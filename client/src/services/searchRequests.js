import { isInCoverageBox, LocatorError } from '@land-locator/plss';
import { readCoordinates, readDescription } from '../utils/readings';
import { tractOfForm } from '../utils/searchForm';
import { pointRequest, textRequest } from './lookups';

function fieldsRequest(values) {
  const { state, meridian, township, townshipDir, range, rangeDir, section, parts } =
    tractOfForm(values);
  const [quarter, quarterQuarter] = [...parts].reverse();
  const address = {
    state,
    meridianCode: meridian,
    township,
    townshipDir,
    range,
    rangeDir,
    section,
  };
  return { route: values.mode, params: { ...address, quarter, quarterQuarter } };
}

/** The input limits hold for what is typed. Of a fix or a map pick, the locator decides. */
const typedPointRequest = (point) =>
  isInCoverageBox(point) ? pointRequest(point) : { refusal: new LocatorError('outside_coverage') };

const BUILDERS = {
  section: fieldsRequest,
  quarter: fieldsRequest,
  latlon: ({ lat, lon }) => typedPointRequest(readCoordinates(lat, lon).point),
  current: (_values, fix) => pointRequest(fix),
  mtrs({ text }) {
    const { point } = readDescription(text);
    return point ? typedPointRequest(point) : textRequest(text);
  },
};

/** The lookup for a Search form that has no problems. Only Current location uses `fix`. */
export const searchRequest = (values, fix) => BUILDERS[values.mode](values, fix);
