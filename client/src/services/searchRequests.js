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
  return { kind: values.mode, params: { ...address, quarter, quarterQuarter } };
}

const BUILDERS = {
  section: fieldsRequest,
  quarter: fieldsRequest,
  latlon: ({ lat, lon }) => pointRequest(readCoordinates(lat, lon).point),
  current: (_values, fix) => pointRequest(fix),
  mtrs({ text }) {
    const { point, notices } = readDescription(text);
    return point ? pointRequest(point) : textRequest(text, { notices });
  },
};

/** The lookup for a Search form that has no problems. Only Current location uses `fix`. */
export const searchRequest = (values, fix) => BUILDERS[values.mode](values, fix);
