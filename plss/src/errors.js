const STANDARD_MESSAGES = {
  outside_coverage: 'Outside supported states',
  section_not_found: 'Section not found in survey data',
};

/** A refusal meant for the user. `code` is one of the API's error codes. */
export class LocatorError extends Error {
  constructor(code, message = STANDARD_MESSAGES[code], details = {}) {
    super(message);
    this.name = 'LocatorError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export const invalidQuery = (message) => new LocatorError('invalid_query', message);
