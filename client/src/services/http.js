import axios from 'axios';
import { serverUrl } from './serverAddress';

export const createHttpClient = () =>
  axios.create({
    baseURL: serverUrl,
    timeout: 10_000,
    // Without this, a timeout has the same code as a request that the browser aborted.
    transitional: { clarifyTimeoutError: true },
  });
