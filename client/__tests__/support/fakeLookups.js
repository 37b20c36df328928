import { containsPoint, formatMtrs, makeTract, parseDescription } from '@land-locator/plss';
import { ok, refusal } from './fakeReplies';
import { TEXAS_POINT } from './sections';

const found = (result) => (result ? ok(result) : refusal(404, 'section_not_found'));

function byPoint(sections, { lat, lon }) {
  if (lat === TEXAS_POINT.lat && lon === TEXAS_POINT.lon) return refusal(404, 'outside_coverage');
  const section = sections.find(({ polygon }) => containsPoint([polygon.coordinates], lon, lat));
  return found(section && { ...section, point: { lat, lon, parts: [], lot: null } });
}

function tractOf(kind, params) {
  if (kind === 'mtrs') return parseDescription(params.q).tracts[0];
  const parts = [params.quarterQuarter, params.quarter].filter(Boolean);
  return makeTract({ ...params, meridian: params.meridianCode, parts });
}

export function answerLookup(sections, kind, params) {
  if (kind === 'point') return byPoint(sections, params);
  const mtrs = formatMtrs(tractOf(kind, params));
  return found(sections.find((section) => section.mtrs === mtrs));
}
