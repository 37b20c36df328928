import { ask } from './locating';

// A request is `{route, params}`, or a `{refusal}` that needs no lookup.

export const textRequest = (text) => ({ route: 'text', params: { text } });

export const mtrsRequest = ({ mtrs, state }) => ({ route: 'mtrs', params: { q: mtrs, state } });

export const pointRequest = ({ lat, lon, accuracyM }) => ({
  route: 'point',
  params: { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)), divisions: true },
  fixAccuracyM: accuracyM,
});

/** Settles `request` on one of the places that fit it. A text is sent again whole. */
export const choiceRequest = (request, candidate) =>
  request.route === 'text'
    ? { ...request, params: { ...request.params, choice: candidate.choice } }
    : mtrsRequest(candidate);

/** Resolves to the params of the Result screen, or to `{deed}` for a text of several tracts. */
export async function lookUp({ route, params, refusal, fixAccuracyM }, signal) {
  if (refusal) throw refusal;
  const reply = await ask(route, params, signal);
  if (route === 'text') {
    return reply.tracts.length > 1 ? { deed: reply } : { result: reply.tracts[0] };
  }
  const { divisions, ...result } = reply;
  return { result, divisions, fixAccuracyM };
}
