import { BYTE_ORDER_MARK, STARTS_A_FORMULA } from '@land-locator/locator/src/table/spreadsheetText';
import { exportFields } from './exportFields';

// Each library is required where it is used, so that it costs nothing at launch and is still there
// with no signal.

function toCsv(favorites) {
  const options = { escapeFormulae: STARTS_A_FORMULA };
  return BYTE_ORDER_MARK + require('papaparse').unparse(favorites.map(exportFields), options);
}

function toFeature(favorite) {
  const properties = exportFields(favorite);
  const point = { type: 'Point', coordinates: [properties.longitude, properties.latitude] };
  return {
    type: 'Feature',
    id: favorite.id,
    geometry: favorite.result.polygon ?? point,
    properties,
  };
}

const toGeoJson = (favorites) =>
  JSON.stringify({ type: 'FeatureCollection', features: favorites.map(toFeature) });

/** `uti` is the iOS name of the file type. */
export const EXPORT_FORMATS = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text', render: toCsv },
  geojson: { mimeType: 'application/geo+json', uti: 'public.json', render: toGeoJson },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    render: (favorites) => require('./exportXml').toKml(favorites),
  },
  gpx: {
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    render: (favorites) => require('./exportXml').toGpx(favorites),
  },
};
