import { invalidQuery } from '../errors.js';

const LONGEST_QUOTE = 70;
const MOST_NOTICES = 8;

/** Collects notices, and quotes the user's own words in them and in errors. */
export class Report {
  constructor(text) {
    this.text = text;
    this.notices = [];
  }

  /** The text from one token or item to another. */
  source(first, last = first) {
    return this.text.slice(first.start, last.end);
  }

  quote(first, last = first) {
    let words = this.source(first, last).replace(/\s+/g, ' ');
    if (words.lastIndexOf('(') > words.lastIndexOf(')') && this.text[last.end] === ')')
      words += ')';
    return `“${words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE - 1)}…` : words}”`;
  }

  notice(sentence) {
    if (this.notices.length < MOST_NOTICES && !this.notices.includes(sentence))
      this.notices.push(sentence);
  }

  disagreement(quoted) {
    return invalidQuery(`The words and the brackets disagree in ${quoted}. Keep the right one.`);
  }
}
