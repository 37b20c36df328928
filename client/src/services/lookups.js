import { isInCoverageBox, LocatorError } from '@land-locator/plss';
import { api } from './api';

// A request is `{kind, params}`, with the `notices` of the text that it came from, if any.
// `tractIndex` picks one tract from a text that has several.

export const textRequest = (text, { state, notices } = {}) => ({
  kind: 'mtrs',
  params: { q: text, state: state ?? undefined },
  notices,
});

export const pointRequest = ({ lat, lon, accuracyM }) => ({
  kind: 'point',
  params: { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) },
  fixAccuracyM: accuracyM,
});

export const choiceRequest = ({ mtrs, state }, notices) => textRequest(mtrs, { state, notices });

async function fetchResult({ kind, params, tractIndex }, signal) {
  if (kind === 'point' && !isInCoverageBox(params)) throw new LocatorError('outside_coverage');
  try {
    return (await api.get(`/lookup/${kind}`, { params, signal })).data;
  } catch (error) {
    const picked = error.code === 'several_tracts' && error.candidates[tractIndex];
    if (!picked) throw error;
    return fetchResult(choiceRequest(picked), signal);
  }
}

export async function lookUp(request, signal) {
  const result = await fetchResult(request, signal);
  const { notices = [] } = request;
  // A choice is opened by its MTRS, which no longer says "except the north 100 feet".
  return { ...result, notices: [...new Set([...notices, ...(result.notices ?? [])])] };
}

/** `layer` is 'sections' or 'counties'. */
export async function fetchOutlines(layer, bbox, signal) {
  const { data } = await api.get(`/${layer}`, { params: { bbox }, signal });
  return data.features;
}
