import { posix } from 'node:path';

// An in-memory expo-file-system that rejects the same calls as the native module.

export const filesByUri = new Map();
export const openHandles = new Set();
const directoryUris = new Set();

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { cache: { uri: 'file:///cache' } };

export function resetFileSystem() {
  filesByUri.clear();
  openHandles.clear();
  directoryUris.clear();
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    directoryUris.delete(this.uri);
    for (const uri of filesByUri.keys()) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) filesByUri.delete(uri);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [
      ...[...directoryUris].map((uri) => new Directory(uri)),
      ...[...filesByUri.keys()].map((uri) => new File(uri)),
    ].filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  lastModified = 1000;

  get exists() {
    return filesByUri.has(this.uri);
  }

  get size() {
    return filesByUri.get(this.uri).length;
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return filesByUri.get(this.uri);
  }

  write(bytes) {
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
    filesByUri.set(this.uri, bytes);
  }

  create({ intermediates, overwrite }) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    this.write(new Uint8Array());
  }

  open(mode) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (this.uri.startsWith('content:'))
      throw new Error(`File handle is not supported for ${this.uri}`);
    const handle = {
      offset: 0,
      readBytes: (length) => filesByUri.get(this.uri).slice(handle.offset, handle.offset + length),
      writeBytes: (bytes) => {
        if (mode === FileMode.ReadOnly) throw new Error(`${this.uri} is opened read-only`);
        this.write(Uint8Array.of(...filesByUri.get(this.uri), ...bytes));
      },
      close: () => openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  copySync(destination, { overwrite }) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    filesByUri.set(destination.uri, filesByUri.get(this.uri));
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }

  moveSync(destination, options) {
    this.copySync(destination, options);
    filesByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}
