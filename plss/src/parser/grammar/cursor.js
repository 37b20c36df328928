import { isPlace } from '../items.js';
import { ALSO, APART, COLON, GAP, NAMELY, NEW_LINE } from '../links.js';
import { Context } from './context.js';

// What the words that are passed over still say about the phrases on either side.
const CARRIED = APART | ALSO | COLON | NAMELY | NEW_LINE;

/** A position in the items, the phrases read so far, and the items that no phrase used. */
export class Cursor {
  constructor(items, report) {
    this.items = items;
    this.report = report;
    this.at = 0;
    this.phrases = [];
    this.unused = [];
    this.carried = 0;
    this.context = new Context();
  }

  peek(ahead = 0) {
    return this.items[this.at + ahead];
  }

  take() {
    this.at += 1;
    return this.items[this.at - 1];
  }

  /** Adds a phrase, with the links of the words passed over before it, and returns it. */
  emit(phrase) {
    const linked = this.carried ? { ...phrase, link: phrase.link | this.carried } : phrase;
    this.carried = 0;
    this.phrases.push(linked);
    this.context.note(linked);
    return linked;
  }

  /** Takes an item that is a phrase by itself. */
  keep() {
    return this.emit(this.take());
  }

  passOver() {
    this.unused.push(this.at);
    this.carried |= (this.take().link & CARRIED) | GAP;
  }

  /** Moves past the items of a phrase, keeping any state, county or meridian among them. */
  moveTo(next) {
    while (this.at < next) {
      if (isPlace(this.peek())) this.phrases.push(this.peek());
      this.at += 1;
    }
  }
}
