// The one place that chooses between the phone's locator and the server's.
import { STATE_CODES } from '@land-locator/plss';
import { accessStatus } from '../stores/accessStore';
import { downloadedStates, isOutdated, listedIn } from '../stores/packsStore';
import { api } from './api';
import { isUnanswered } from './apiError';
import { askPacks } from './packs/answering';
import { checkCatalog, refreshCatalog } from './packs/catalog';
import { loadShelf } from './packs/shelf';

const OVERLAYS = ['sections', 'townships', 'counties'];
const POSTED = ['text', 'batch'];
const SERVER_TROUBLES = ['server_error', 'rate_limited'];
const NOT_IN_DATA = ['section_not_found', 'survey_not_installed'];
const SHORT_WAIT_MS = 3000;

async function askServer(route, params, options) {
  const url = OVERLAYS.includes(route) ? `/${route}` : `/lookup/${route}`;
  const request = POSTED.includes(route) ? { method: 'post', data: params } : { params };
  return (await api.request({ url, ...request, ...options })).data;
}

const whenUnanswered = (fallBack) => (error) => {
  if (!isUnanswered(error) && !SERVER_TROUBLES.includes(error.code)) throw error;
  return fallBack(error);
};

const hasEstimate = (reply) => (reply.tracts ?? [reply]).some(({ basis }) => basis === 'estimated');

/** The server's answer if it comes soon, and otherwise the phone's. */
const preferServer = (route, params, signal, phonesAnswer) =>
  askServer(route, params, { signal, timeout: SHORT_WAIT_MS }).catch(whenUnanswered(phonesAnswer));

async function askBeyondPacks(route, params, signal, missingState) {
  // The map shows what lines the phone has, where the view reaches beyond them.
  const { reply: part } = OVERLAYS.includes(route)
    ? await askPacks((phone) => phone.overlayInPart(route, params))
    : {};
  if (part) return preferServer(route, params, signal, () => part);
  return askServer(route, params, { signal }).catch((error) =>
    Promise.reject(Object.assign(error, { state: missingState })),
  );
}

async function askPhoneFirst(route, params, signal) {
  const { states, reply, refusal, missingState } = await askPacks((phone) =>
    phone.answer(route, params),
  );
  if (!states) return askBeyondPacks(route, params, signal, missingState);
  const phonesAnswer = () => reply ?? Promise.reject(refusal);
  // The server may have been given the survey since the phone last asked.
  if (reply ? hasEstimate(reply) : NOT_IN_DATA.includes(refusal.code)) await checkCatalog();
  return states.some(isOutdated)
    ? preferServer(route, params, signal, phonesAnswer)
    : phonesAnswer();
}

/** A round trip is quicker than the phone for a whole batch, so here the server comes first. */
const askServerFirst = (params, signal) =>
  askServer('batch', params, { signal }).catch(
    whenUnanswered(async (failure) => {
      const answers = [];
      for (const query of params.queries) {
        const { reply, refusal = failure } = await askPacks((phone) => phone.answer('text', query));
        const { code, message, candidates, notices } = refusal;
        answers.push(reply ?? { error: { code, message, candidates, notices } });
      }
      return { answers };
    }),
  );

/**
 * The JSON of one of the locator's routes. It rejects with an ApiError, whose `state` names the
 * download that would have answered, where the phone can tell.
 */
export async function ask(route, params, signal) {
  await loadShelf();
  const mayUsePacks = downloadedStates().length > 0 && accessStatus() === 'active';
  if (!mayUsePacks) return askServer(route, params, { signal });
  return route === 'batch' ? askServerFirst(params, signal) : askPhoneFirst(route, params, signal);
}

/** By state, a text that changes whenever `ask` could answer differently there. */
export async function dataVersions() {
  const catalog = await refreshCatalog();
  return Object.fromEntries(STATE_CODES.map((code) => [code, listedIn(catalog, code)?.version]));
}
