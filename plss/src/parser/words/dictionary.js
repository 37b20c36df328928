/** The entries of a comma-separated list. */
export const list = (text) => text.trim().split(/\s*,\s*/);

/**
 * Looks up phrases of one or more words. The spaces in an entry are optional in the text, so
 * "n m p m" matches "N.M.P.M.", "NM PM" and "NMPM".
 */
export class Dictionary {
  constructor() {
    this.entries = new Map();
    this.beginnings = new Set();
  }

  add(phrase, entry) {
    let key = '';
    for (const word of phrase.split(' ')) {
      if (key) this.beginnings.add(key);
      key += word;
    }
    this.entries.set(key, entry);
  }

  knows(word) {
    return this.entries.has(word) || this.beginnings.has(word);
  }

  /** The longest phrase that starts at a token, as `{entry, next}`, or null. */
  match(tokens, at) {
    let found = null;
    let key = '';
    for (let index = at; tokens[index]?.kind === 'word';) {
      key += tokens[index].text;
      index += 1;
      const entry = this.entries.get(key);
      if (entry) found = { entry, next: index };
      if (!this.beginnings.has(key)) break;
      if (tokens[index]?.text === '-' && tokens[index].glued) index += 1;
    }
    return found;
  }
}
