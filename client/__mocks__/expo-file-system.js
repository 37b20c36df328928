import { phone } from '../__tests__/support/phone';

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get contents() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  delete() {
    this.contents.forEach((uri) => phone.files.delete(uri));
  }
}

export class File {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  create({ overwrite }) {
    if (phone.files.has(this.uri) && !overwrite) throw new Error('File already exists');
    this.write('');
  }

  write(text) {
    if (phone.writesFail) throw new Error('No space left on device');
    phone.files.set(this.uri, text);
  }
}
