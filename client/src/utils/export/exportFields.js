import { legalWording } from '@land-locator/plss';
import { destinationOf, isEstimate, isInexact } from '../destination';

/** What a reader of the file must know about the position and the outline, or ''. */
const cautionOf = (result) =>
  [
    isEstimate(result) && `Estimated position, usually within ${result.accuracyM} m.`,
    isInexact(result) && 'The land lies somewhere inside the outline, and may not fill it.',
  ]
    .filter(Boolean)
    .join(' ');

/** A favorite as flat fields. New ones go last, for those who read the CSV by position. */
export function exportFields({ label, note, list, result, createdAt, updatedAt }) {
  const { lat, lon } = destinationOf(result);
  return {
    label,
    note,
    description: result.description,
    mtrs: result.mtrs ?? null,
    state: result.state ?? null,
    county: result.county ?? null,
    latitude: lat,
    longitude: lon,
    basis: result.basis ?? null,
    accuracy_m: result.accuracyM ?? null,
    area_acres: result.areaAcres ?? null,
    point_latitude: result.point?.lat ?? null,
    point_longitude: result.point?.lon ?? null,
    notices: (result.notices ?? []).join('\n'),
    created_at: createdAt,
    updated_at: updatedAt,
    list: list ?? null,
    extent: result.extent ?? null,
    stated_acres: result.statedAcres ?? null,
    legal_description: result.tract ? legalWording(result.tract) : null,
    caution: cautionOf(result),
  };
}
