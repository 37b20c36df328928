import { toKML } from '@placemarkio/tokml';
import GPX from 'gpx-parser-builder';
import { titleOf } from '../favoriteList';
import { exportFields } from './exportFields';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
// eslint-disable-next-line no-control-regex -- XML cannot hold these, even escaped.
const NOT_XML = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

// Google Earth otherwise fills an outline with solid white. Colours are alpha, blue, green, red.
const KML_STYLE =
  '<Style id="land"><LineStyle><color>ff32238a</color><width>2</width></LineStyle>' +
  '<PolyStyle><color>4032238a</color></PolyStyle></Style>';

const linesOf = ({ caution, description, notices, note }) =>
  [caution, description, notices, note].filter(Boolean).join('\n');

// Viewers show a KML description as a web page.
const asHtml = (text) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');

function toPlacemark(favorite) {
  const fields = exportFields(favorite);
  const { mtrs, state, county, list, basis, extent, area_acres } = fields;
  const facts = Object.entries({ mtrs, state, county, list, basis, extent, area_acres });
  const point = { type: 'Point', coordinates: [fields.longitude, fields.latitude] };
  const { polygon } = favorite.result;
  return {
    type: 'Feature',
    geometry: polygon ? { type: 'GeometryCollection', geometries: [point, polygon] } : point,
    properties: {
      name: titleOf(favorite),
      description: asHtml(linesOf(fields)),
      ...Object.fromEntries(facts.filter(([, value]) => value !== null)),
    },
  };
}

/** A pin at each destination, with the land's outline. */
export function toKml(favorites) {
  // The library writes no styles. Users' text is escaped by now, so these can only be tags.
  const kml = toKML({ type: 'FeatureCollection', features: favorites.map(toPlacemark) })
    .replace('<Document>', `<Document>${KML_STYLE}`)
    .replaceAll('<ExtendedData>', '<styleUrl>#land</styleUrl><ExtendedData>');
  return DECLARATION + kml.replace(NOT_XML, '');
}

function toWaypoint(favorite) {
  const fields = exportFields(favorite);
  // Garmin's handhelds show the comment, and most other programs the description.
  const text = linesOf(fields);
  const position = { lat: fields.latitude, lon: fields.longitude };
  return { $: position, name: titleOf(favorite), cmt: text, desc: text };
}

/** A waypoint at each destination. */
export function toGpx(favorites) {
  const gpx = new GPX({
    $: { creator: 'Land Description Locator' },
    wpt: favorites.map(toWaypoint),
  });
  return DECLARATION + gpx.toString().replace(NOT_XML, '');
}
