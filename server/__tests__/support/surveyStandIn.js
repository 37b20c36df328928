import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { censusZip } from './censusZip.js';

const SERVICE_PATH = '/rest/services/Cadastral/BLM_Natl_PLSS_CadNSDI/MapServer';
const COUNTIES_PATH = '/cb_2024_us_county_500k.zip';
const MAX_QUERY_STRING = 2048;
const WEB_MERCATOR_RADIUS = 6378137;

const SECTION_FIELDS = ['OBJECTID', 'PLSSID', 'FRSTDIVID', 'FRSTDIVTYP', 'FRSTDIVNO', 'FRSTDIVDUP'];
const LAYER_FIELDS = {
  2: SECTION_FIELDS,
  3: [...SECTION_FIELDS, 'SECDIVID', 'SECDIVTYP', 'SECDIVLAB', 'GISACRE'],
};

const arcgisError = (code, message) => ({ error: { code, message, details: [] } });
const sendJson = (response, reply) =>
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));

/** What a `fault` hook can ask for in place of the proper reply. */
const FAULTS = {
  errorIn200: (response) =>
    sendJson(response, arcgisError(500, 'Error performing query operation')),
  http503: (response) => response.writeHead(503).end('Service Unavailable'),
  htmlPage: (response) => response.writeHead(200).end('<html>Down for maintenance</html>'),
  noRows: (response) => sendJson(response, { features: [], objectIds: null }),
  stall: () => {},
  stallInBody: (response) => response.writeHead(200).write('{"features":['),
  drop: (response) => response.destroy(),
  dropInBody: (response) =>
    response.writeHead(200).write('{"features":[', () => response.destroy()),
};
export const FAULT_NAMES = Object.keys(FAULTS);

export const toWebMercator = ([lon, lat]) => [
  (WEB_MERCATOR_RADIUS * lon * Math.PI) / 180,
  WEB_MERCATOR_RADIUS * Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)),
];

/** Esri's form: one list of rings, the outer ones clockwise. No geometry means no such member. */
function esriFeature(row, fields, { outSR, geometryPrecision = 14 }) {
  const attributes = Object.fromEntries(fields.map((name) => [name, row[name] ?? null]));
  const { polygons } = row;
  if (!polygons) return { attributes };
  const factor = 10 ** geometryPrecision;
  const place = (position) =>
    (outSR === '4326' ? position : toWebMercator(position)).map(
      (value) => Math.round(value * factor) / factor,
    );
  return {
    attributes,
    geometry: { rings: polygons.flat().map((ring) => ring.map(place).reverse()) },
  };
}

function matchingRows(rowsById, { where, objectIds }) {
  if (objectIds) return objectIds.split(',').flatMap((id) => rowsById.get(Number(id)) ?? []);
  const prefix = /^PLSSID LIKE '(\w*)%'$/.exec(where)?.[1];
  if (prefix === undefined) return undefined;
  return [...rowsById.values()].filter(({ PLSSID }) => PLSSID?.startsWith(prefix));
}

function answerQuery(layer, rowsById, parameters, pageSize) {
  const rows = matchingRows(rowsById, parameters);
  const { outFields = 'PLSSID', resultOffset = 0, resultRecordCount = pageSize } = parameters;
  const fields = outFields === '*' ? LAYER_FIELDS[layer] : outFields.split(',');
  if (!rows || !fields.every((name) => LAYER_FIELDS[layer].includes(name))) {
    return arcgisError(400, 'Failed to execute query.');
  }
  if (parameters.returnCountOnly === 'true') return { count: rows.length };
  if (parameters.returnIdsOnly === 'true') {
    // The service promises no order.
    const objectIds = rows.length > 0 ? rows.map(({ OBJECTID }) => OBJECTID).reverse() : null;
    return { objectIdFieldName: 'OBJECTID', objectIds };
  }
  const end = Number(resultOffset) + Math.min(resultRecordCount, pageSize);
  return {
    geometryType: 'esriGeometryPolygon',
    spatialReference:
      parameters.outSR === '4326'
        ? { wkid: 4326, latestWkid: 4326 }
        : { wkid: 102100, latestWkid: 3857 },
    features: rows
      .slice(Number(resultOffset), end)
      .map((row) => esriFeature(row, fields, parameters)),
    ...(end < rows.length && { exceededTransferLimit: true }),
  };
}

function kindOf(url, parameters) {
  if (url.pathname === COUNTIES_PATH) return 'counties';
  if (!url.pathname.endsWith('/query')) return 'layer';
  if (parameters.returnCountOnly) return 'count';
  return parameters.returnIdsOnly ? 'ids' : 'features';
}

/**
 * BLM's map service and the Census county file, on loopback. A row is BLM's attributes with GeoJSON
 * `polygons`, or none. `fault({kind, layer, parameters})` sees each request, and may name a fault.
 * `pageSize` cuts replies shorter than the `maxRecordCount` that the service announces.
 */
export async function startSurveyStandIn({ sections = [], subdivisions = [], ...options } = {}) {
  const { maxRecordCount = 2000, pageSize = maxRecordCount } = options;
  let lastObjectId = 0;
  const byId = (rows) => new Map(rows.map((row) => [(row.OBJECTID ??= lastObjectId += 3), row]));
  const standIn = { layers: { 2: byId(sections), 3: byId(subdivisions) }, fault: options.fault };
  let openRequests = 0;
  standIn.mostAtOnce = 0;

  const server = createServer(async (request, response) => {
    standIn.mostAtOnce = Math.max(standIn.mostAtOnce, (openRequests += 1));
    response.on('close', () => (openRequests -= 1));
    const url = new URL(request.url, 'http://127.0.0.1');
    const form = new URLSearchParams(await text(request).catch(() => ''));
    const parameters = Object.fromEntries([...url.searchParams, ...form]);
    const layer = new RegExp(`^${SERVICE_PATH}/([23])(/query)?$`).exec(url.pathname)?.[1];
    const kind = kindOf(url, parameters);

    const fault = FAULTS[standIn.fault?.({ kind, layer: Number(layer), parameters })];
    if (fault) return fault(response);
    if (kind === 'counties') return response.end(censusZip());
    if (!layer || url.search.length > MAX_QUERY_STRING) return response.writeHead(404).end();
    if (parameters.f !== 'json') return FAULTS.htmlPage(response);
    if (kind === 'layer') return sendJson(response, { currentVersion: 11.5, maxRecordCount });
    return sendJson(response, answerQuery(layer, standIn.layers[layer], parameters, pageSize));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  const urls = { serviceUrl: origin + SERVICE_PATH, countiesUrl: origin + COUNTIES_PATH };
  return Object.assign(standIn, {
    urls,
    env: { BLM_SERVICE_URL: urls.serviceUrl, CENSUS_COUNTIES_URL: urls.countiesUrl },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
