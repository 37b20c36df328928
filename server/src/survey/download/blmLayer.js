import { OperatorError } from '../../operatorError.js';

/** By the store's table. Only ids are asked for: BLM's other columns are not to be trusted. */
export const LAYERS = {
  sections: { id: 2, noun: 'sections', fields: 'OBJECTID,FRSTDIVID,FRSTDIVNO' },
  subdivisions: {
    id: 3,
    noun: 'forties and lots',
    fields: 'OBJECTID,FRSTDIVID,FRSTDIVNO,SECDIVID',
  },
};

const LARGEST_BATCH = 1000;

/** Reads an ArcGIS reply, in which an error arrives with status 200. */
const readReply = (isWhole) => async (response) => {
  const text = await response.text();
  if (!text.trimStart().startsWith('{')) throw new Error('the reply is not JSON');
  const reply = JSON.parse(text);
  if (reply.error) {
    const { code, message, details } = reply.error;
    const error = new Error([`error ${code}`, message, details].flat().filter(Boolean).join(': '));
    throw Object.assign(error, { status: code });
  }
  if (!isWhole(reply)) throw new Error('the reply lacks what was asked for');
  return reply;
};

/** One state's rows in one layer of BLM's ArcGIS map service. */
export function blmLayer({ request, serviceUrl, table, state }) {
  const { id, fields } = LAYERS[table];
  const layerUrl = `${serviceUrl}/${id}`;
  const where = `PLSSID LIKE '${state}%'`;
  const query = (parameters, isWhole) =>
    request(`${layerUrl}/query?${new URLSearchParams({ ...parameters, f: 'json' })}`, {
      read: readReply(isWhole),
    });

  async function count() {
    const isCount = (reply) => Number.isInteger(reply.count);
    return (await query({ where, returnCountOnly: true }, isCount)).count;
  }

  /** Every object id, in order. An empty list arrives as null, so a count vouches for it. */
  async function objectIds() {
    const expected = await count();
    if (expected === 0) return [];
    const hasIds = (reply) => reply.objectIds?.length > 0;
    const reply = await query({ where, returnIdsOnly: true }, hasIds);
    // Montana has over two million, so they are kept and checked in one typed array.
    const ids = new Float64Array(reply.objectIds).sort();
    const distinct = ids.reduce((sum, objectId, index) => sum + (objectId !== ids[index - 1]), 0);
    if (ids.length !== expected || distinct !== expected) {
      throw new OperatorError(`${layerUrl} counts ${expected} rows but lists ${distinct}.`);
    }
    return ids;
  }

  async function batchSize() {
    const read = readReply((reply) => reply.maxRecordCount > 0);
    const { maxRecordCount } = await request(`${layerUrl}?f=json`, { read });
    return Math.min(maxRecordCount, LARGEST_BATCH);
  }

  /** Exactly these rows. A reply may stop short, so what it left out is asked for again. */
  async function features(ids) {
    const missing = new Set(ids);
    const found = [];
    const bringsMore = (reply) =>
      reply.features?.some((feature) => missing.has(feature.attributes?.OBJECTID));
    while (missing.size > 0) {
      // By POST, as a thousand ids are too long for a URL.
      const reply = await request(`${layerUrl}/query`, {
        form: {
          objectIds: [...missing].join(','),
          outFields: fields,
          returnGeometry: true,
          outSR: 4326,
          geometryPrecision: 6,
          f: 'json',
        },
        read: readReply(bringsMore),
      });
      found.push(
        ...reply.features.filter(({ attributes }) => missing.delete(attributes?.OBJECTID)),
      );
    }
    return found;
  }

  return { url: layerUrl, count, objectIds, batchSize, features };
}
