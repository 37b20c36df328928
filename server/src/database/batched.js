/**
 * Turns `findMany(keys)`, which answers in the keys' order, into a function of one key. Calls in
 * the same turn of the event loop share one query. It starts after all of them, so no caller gets
 * an answer older than its question.
 */
export function batched(findMany) {
  let waiting = [];

  async function answerWaiting() {
    const calls = waiting;
    waiting = [];
    try {
      const answers = await findMany(calls.map((call) => call.key));
      calls.forEach((call, index) => call.resolve(answers[index]));
    } catch (error) {
      calls.forEach((call) => call.reject(error));
    }
  }

  return (key) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ key, resolve, reject }) === 1) setImmediate(answerWaiting);
    });
}
