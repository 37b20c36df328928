import { api } from './api';

const OVERLAYS = ['sections', 'townships', 'counties'];

async function askServer(route, params, signal) {
  const url = OVERLAYS.includes(route) ? `/${route}` : `/lookup/${route}`;
  const request = route === 'text' ? { method: 'post', data: params } : { params };
  return (await api.request({ url, signal, ...request })).data;
}

/** The JSON of one of the locator's routes. It rejects with an ApiError. */
export const ask = askServer;
