const isPlainWord = (text) => typeof text === 'string' && /^[A-Za-z_]+$/.test(text);

/**
 * A copy of a thrown value with only its kind and its stack frames. Any message may quote search
 * text, coordinates or a note, so none is kept.
 */
export function withoutUserText(thrown) {
  if (!(thrown instanceof Error)) return new Error(`A ${typeof thrown} was thrown`);
  const copy = new Error([thrown.name, thrown.code].filter(isPlainWord).join(' '));
  const frames = String(thrown.stack)
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  copy.stack = [`Error: ${copy.message}`, ...frames].join('\n');
  return copy;
}
