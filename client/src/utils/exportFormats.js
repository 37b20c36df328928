import Papa from 'papaparse';
import { destinationOf } from './destination';

// Papa's own pattern misses a formula that runs over several lines.
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;

// Without it, Excel reads "¼" as two other characters.
const BYTE_ORDER_MARK = '\ufeff';

function toRow({ label, note, result, createdAt, updatedAt }) {
  const { lat, lon } = destinationOf(result);
  return {
    label,
    note,
    description: result.description,
    mtrs: result.mtrs,
    state: result.state,
    county: result.county,
    latitude: lat,
    longitude: lon,
    basis: result.basis,
    accuracy_m: result.accuracyM ?? null,
    area_acres: result.areaAcres,
    point_latitude: result.point?.lat ?? null,
    point_longitude: result.point?.lon ?? null,
    notices: (result.notices ?? []).join(' '),
    created_at: createdAt,
    updated_at: updatedAt,
  };
}

const toCsv = (favorites) =>
  BYTE_ORDER_MARK + Papa.unparse(favorites.map(toRow), { escapeFormulae: STARTS_A_FORMULA });

const toFeature = (favorite) => ({
  type: 'Feature',
  id: favorite.id,
  geometry: favorite.result.polygon,
  properties: toRow(favorite),
});

const toGeoJson = (favorites) =>
  JSON.stringify({ type: 'FeatureCollection', features: favorites.map(toFeature) });

/** `uti` is the iOS name of the file type. */
export const EXPORT_FORMATS = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text', render: toCsv },
  geojson: { mimeType: 'application/geo+json', uti: 'public.json', render: toGeoJson },
};
