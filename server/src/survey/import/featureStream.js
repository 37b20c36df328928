import { createReadStream } from 'node:fs';
import { Assembler } from 'stream-json/assembler.js';
import { jsonParser } from 'stream-json/parser.js';
import { OperatorError } from '../../operatorError.js';

/** Bounds memory when a large file is JSON of some other kind. No survey feature comes near it. */
const MAX_FEATURE_BYTES = 32e6;

// WGS84 and the versions of NAD83 agree within 2 m here. NAD27 is also in degrees, but 20-90 m off.
const ACCEPTED_CRS = /(CRS:?8[34]h?|\b(4326|4979|4269|4152|4759|6318))$/i;

const notGeoJson = (file, found) =>
  new OperatorError(
    `${file} is not UTF-8 GeoJSON: ${found}. Convert it with ogr2ogr -f GeoJSON -t_srs EPSG:4326.`,
  );

function checkCrs(file, { crs, spatialReference }) {
  const name =
    crs?.properties?.name ??
    crs?.properties?.code ??
    spatialReference?.latestWkid ??
    spatialReference?.wkid;
  if (name === undefined || ACCEPTED_CRS.test(name)) return;
  throw new OperatorError(
    `${file} is projected or on another datum: it names ${name}, and WGS84 or NAD83 degrees are needed. Convert it with ogr2ogr -t_srs EPSG:4326.`,
  );
}

/** Builds top-level values from tokens, handing over each feature rather than keeping it. */
function featureCollector(file) {
  const assembler = new Assembler();
  let root;
  return {
    isEmpty: () => root === undefined,
    isUnfinished: () => !assembler.done,
    take(tokens) {
      const features = [];
      for (const token of tokens) {
        const startsValue = assembler.done;
        if (startsValue && token.name !== 'startObject') {
          throw notGeoJson(file, 'expected a FeatureCollection, which starts with "{"');
        }
        assembler.consume(token);
        if (startsValue) root = assembler.current;
        if (assembler.depth === 2 && assembler.path[0] === 'features') {
          checkCrs(file, root);
          if (assembler.current.length > 0) features.push(assembler.current.pop());
        } else if (assembler.done) {
          checkCrs(file, root);
          if (root.type === 'Feature') features.push(root);
          else if (!Array.isArray(root.features)) throw notGeoJson(file, 'it has no "features"');
        }
      }
      return features;
    },
  };
}

/** Streams a FeatureCollection, or one Feature a line, as `{features, bytes}` a chunk at a time. */
export async function* streamFeatures(file) {
  const decoder = new TextDecoder();
  const tokenize = jsonParser({ streamValues: false, jsonStreaming: true });
  const collector = featureCollector(file);
  let bytesRead = 0;
  let bytesAtLastFeature = 0;

  function tokensOf(chunk) {
    try {
      return tokenize(decoder.decode(chunk, { stream: true })).values ?? [];
    } catch (error) {
      const fault = error.message.replace('Parser cannot parse input: ', '');
      const place = `between bytes ${bytesRead - chunk.length} and ${bytesRead}`;
      const causes = 'as NaN, a comment, a trailing comma or another format would cause';
      throw notGeoJson(file, `it has invalid JSON ${place} (${fault}), ${causes}`);
    }
  }

  for await (const chunk of createReadStream(file)) {
    bytesRead += chunk.length;
    const features = collector.take(tokensOf(chunk));
    if (features.length > 0) bytesAtLastFeature = bytesRead;
    if (bytesRead - bytesAtLastFeature > MAX_FEATURE_BYTES) {
      throw notGeoJson(file, `${MAX_FEATURE_BYTES / 1e6} MB of it hold no whole feature`);
    }
    yield { features, bytes: chunk.length };
  }
  if (collector.isEmpty()) throw notGeoJson(file, 'it is empty or holds no JSON');
  if (collector.isUnfinished()) {
    throw new OperatorError(
      `${file} is cut off: it ends after ${bytesRead} bytes, in the middle of its JSON. Copy or export it again.`,
    );
  }
}
