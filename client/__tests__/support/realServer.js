import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ok } from './fakeReplies';
import { createFakeServer } from './fakeServer';

const SCRIPT = path.join(__dirname, '../../../server/__tests__/favorites/remoteControl.js');

/** Runs the real server for a block of tests. Gives a `createServer` for `createWorld`. */
export function realServerForAllTests() {
  const waiting = new Map();
  let child;
  let sent = 0;

  beforeAll(() => {
    child = fork(SCRIPT, { execArgv: ['--no-warnings'] });
    child.on('message', ({ id, answer }) => {
      waiting.get(id).resolve(answer);
      waiting.delete(id);
    });
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return function createServer({ now }) {
    function control(command, ...args) {
      const call = {};
      call.answered = new Promise((resolve) => (call.resolve = resolve));
      waiting.set(++sent, call);
      child.send({ id: sent, time: now(), command, args });
      return call.answered;
    }

    async function forward({ line, params, body, authorization }) {
      const [method, address] = line.split(' ');
      const isForm = address.includes('/oauth2/');
      // The fake's hosted page gives the email as its code, and the real pages are gone through here.
      const email = isForm && new URLSearchParams(body).get('code');
      if (email) {
        const { accessToken, refreshToken } = await control('signIn', email);
        return ok({ access_token: accessToken, refresh_token: refreshToken });
      }
      const type = `application/${isForm ? 'x-www-form-urlencoded' : 'json'}`;
      const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
      const headers = { 'Content-Type': type, Authorization: authorization };
      return control('request', `${address}?${query}`, { method, headers, body });
    }

    // The fake supplies only the network: every request is taken from it and passed on.
    const network = createFakeServer({ now });
    const interceptions = [];
    const takeNext = network.onNext;
    (function passOnNext() {
      takeNext(/./, (_answer, request) => {
        passOnNext();
        const index = interceptions.findIndex(({ pattern }) => pattern.test(request.line));
        if (index < 0) return forward(request);
        return interceptions.splice(index, 1)[0].handle(() => forward(request));
      });
    })();

    return Object.assign(network, {
      control,
      forward,
      onNext: (pattern, handle) => interceptions.push({ pattern, handle }),
      stopIntercepting: () => interceptions.splice(0),
      async finishRequests() {
        const calls = [...waiting.values()];
        await Promise.all(calls.map(({ answered }) => answered));
        return calls.length > 0;
      },
    });
  };
}
