// Follows the module's Swift and Kotlin, and the stricter where they differ. `phone.files` holds
// strings and Uint8Arrays by uri, and `phone.freeBytes` may limit the disk.
import { phone } from '../__tests__/support/phone';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
const bytesOf = (content) =>
  typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;

function store(uri, content) {
  if (phone.writesFail) throw new Error('No space left on device');
  phone.files.set(uri, content);
}

class Path {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  requireExisting() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Path {
  get contents() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  list() {
    this.requireExisting();
    return this.contents.map((uri) => new File(uri));
  }

  delete() {
    this.requireExisting();
    this.contents.forEach((uri) => phone.files.delete(uri));
  }
}

/** Like a descriptor, it goes on reading a file that has been renamed or deleted. */
class FileHandle {
  offset = 0;

  constructor(uri, mode) {
    Object.assign(this, { uri, mode, content: bytesOf(phone.files.get(uri)) });
  }

  get size() {
    return this.content?.length ?? null;
  }

  refuseIn(mode) {
    if (!this.content) throw new Error('file handle is closed');
    if (this.mode === mode) throw new Error(`File opened in mode ${mode}`);
  }

  /** Gives fewer bytes, or none, at the end of the file. */
  readBytes(length) {
    this.refuseIn(FileMode.WriteOnly);
    const bytes = Uint8Array.from(this.content.subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    this.refuseIn(FileMode.ReadOnly);
    const content = new Uint8Array(Math.max(this.size, this.offset + bytes.length));
    content.set(this.content);
    content.set(bytes, this.offset);
    store(this.uri, content);
    this.content = content;
    this.offset += bytes.length;
  }

  close() {
    this.content = null;
  }
}

export class File extends Path {
  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return bytesOf(phone.files.get(this.uri) ?? '').length;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('File already exists');
    this.write('');
  }

  write(content) {
    store(this.uri, content);
  }

  async bytes() {
    this.requireExisting();
    return bytesOf(phone.files.get(this.uri));
  }

  open(mode = FileMode.ReadWrite) {
    this.requireExisting();
    return new FileHandle(this.uri, mode);
  }

  rename(name) {
    this.requireExisting();
    const uri = this.uri.replace(/[^/]+$/, name);
    if (phone.files.has(uri)) throw new Error('File already exists');
    phone.files.set(uri, phone.files.get(this.uri));
    phone.files.delete(this.uri);
    this.uri = uri;
  }

  delete() {
    this.requireExisting();
    phone.files.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
  get availableDiskSpace() {
    return phone.freeBytes ?? 8e9;
  },
};
