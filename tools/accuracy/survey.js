import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { cornerPositions, distanceMetres, formatMtrs, makeTract, polygonsOf } from '#plss';
import { measure } from '../../locator/src/geometry/measure.js';
import { parseSectionId, parseSubdivisionId } from '../../server/src/survey/import/rowIds.js';
import { quantile } from '../grid-fit/statistics.js';
import {
  attempt,
  centerOf,
  filesIn,
  readCsv,
  readFeatures,
  share,
  withImported,
} from './reference.js';

const locateTract = (lookup, tract) =>
  attempt(() => lookup.locateText(formatMtrs(tract), { state: tract.state }));

function readParts(file) {
  return readFeatures(file).map(({ properties, geometry }) => {
    const { tract, name } = parseSubdivisionId(properties.SECDIVID, properties.FRSTDIVID);
    const label = name.slice(1);
    const part = name[0] === 'L' ? { lots: [Number(label)] } : { parts: label.match(/../g) };
    return { tract: makeTract({ ...tract, ...part }), acres: Number(properties.GISACRE), geometry };
  });
}

function reportRoundTrips(lookup, sectionFiles) {
  const ids = new Set(
    sectionFiles.flatMap(readFeatures).map(({ properties }) => properties.FRSTDIVID),
  );
  const results = [...ids].map((id) => locateTract(lookup, makeTract(parseSectionId(id).tract)));
  const found = results.filter(({ basis }) => basis === 'surveyed');
  const ledBack = found.filter(
    (result) => attempt(() => lookup.locatePoint(centerOf(result))).mtrs === result.mtrs,
  );
  console.log(`  Sections found by their MTRS: ${share(found.length, ids.size)}`);
  console.log(`  Centres that lead back: ${share(ledBack.length, ids.size)}`);
}

function reportWells(lookup, file) {
  const wells = readCsv(file).map((well) => ({
    mtrs: `5 ${well.township}N ${well.range}W ${well.section}`,
    forty: well.call.replace(/[-/]/, '').match(/^([NS][EW]){2}$/)?.[0],
    found: attempt(() => lookup.locatePoint(well)),
  }));
  const inSection = wells.filter(({ mtrs, found }) => found.mtrs === mtrs);
  const inForty = inSection.filter(({ forty, found }) => found.point.parts.join('') === forty);
  console.log(`  Wells in their recorded section: ${share(inSection.length, wells.length)}`);
  const withForty = wells.filter(({ forty }) => forty).length;
  console.log(`  Wells in their recorded forty: ${share(inForty.length, withForty)}`);
}

function reportComputedForties(lookup, title, parts) {
  const misses = parts
    .filter(({ tract }) => tract.parts.length === 2)
    .map(({ tract, geometry }) =>
      distanceMetres(centerOf(locateTract(lookup, tract)), measure(polygonsOf(geometry))),
    );
  const [median, high, worst] = [0.5, 0.95, 1].map((at) => quantile(misses, at).toFixed(2));
  console.log(
    `  ${title}: median ${median} m, 95th percentile ${high} m, worst ${worst} m (${misses.length} forties)`,
  );
}

function reportAcreage(lookup, file) {
  const parts = readParts(file).filter(({ acres }) => acres > 0);
  const results = parts.map(({ tract, acres }) => ({ acres, ...locateTract(lookup, tract) }));
  const close = results.filter(
    ({ basis, areaAcres, acres }) =>
      basis === 'surveyed' && Math.abs(areaAcres / acres - 1) <= 0.005,
  );
  const name = path.basename(file);
  console.log(
    `  Surveyed parts within 0.5% of GISACRE, ${name}: ${share(close.length, parts.length)}`,
  );
}

function writeFourCorners(sectionFile, target) {
  const features = readFeatures(sectionFile).map((feature) => {
    const { NE, NW, SE, SW } = cornerPositions(polygonsOf(feature.geometry));
    return { ...feature, geometry: { type: 'Polygon', coordinates: [[SW, SE, NE, NW, SW]] } };
  });
  writeFileSync(target, JSON.stringify({ type: 'FeatureCollection', features }));
}

export async function report(referenceDir) {
  const sectionFiles = filesIn(path.join(referenceDir, 'sections'));
  const partFiles = filesIn(path.join(referenceDir, 'parts'));
  const forties = readParts(path.join(referenceDir, 'parts/co.geojson'));

  console.log('\nSurvey');
  await withImported(sectionFiles, async (lookup, scratchDir) => {
    reportRoundTrips(lookup, sectionFiles);
    reportWells(lookup, path.join(referenceDir, 'wells-nd.csv'));
    reportComputedForties(lookup, "Computed forties against BLM's", forties);

    const cornersFile = path.join(scratchDir, 'four-corners.geojson');
    writeFourCorners(path.join(referenceDir, 'sections/co.geojson'), cornersFile);
    await withImported([cornersFile], (cornersLookup) =>
      reportComputedForties(cornersLookup, 'The same from four corners', forties),
    );
  });
  await withImported([...sectionFiles, ...partFiles], (lookup) => {
    for (const file of partFiles) reportAcreage(lookup, file);
  });
}
