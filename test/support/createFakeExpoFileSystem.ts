import path from 'node:path/posix';

/** Mirrors the expo-file-system calls that the adapters make, with their native failure cases. */
export function createFakeExpoFileSystem(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  const directories = new Set([
    '/app/Documents',
    '/app/Caches',
    '/app/tmp',
    ...[...files.keys()].map(path.dirname),
  ]);

  class Entry {
    constructor(...parts) {
      this.uri = path.join(...parts.map((part) => part.uri ?? part));
      this.name = path.basename(this.uri);
    }

    get exists() {
      return files.has(this.uri) || directories.has(this.uri);
    }

    get parentDirectory() {
      return new Directory(path.dirname(this.uri));
    }

    assertExists(expected = true) {
      if (this.exists !== expected) {
        throw new Error(`"${this.uri}" ${expected ? 'does not exist' : 'already exists'}`);
      }
    }
  }

  class File extends Entry {
    get size() {
      return Buffer.byteLength(files.get(this.uri) ?? '');
    }

    async text() {
      this.assertExists();
      return files.get(this.uri);
    }

    async bytes() {
      return new TextEncoder().encode(await this.text());
    }

    write(contents) {
      this.parentDirectory.assertExists();
      files.set(this.uri, contents);
    }

    rename(name) {
      const target = new File(this.parentDirectory, name);
      target.assertExists(false);
      const contents = files.get(this.uri);
      this.delete();
      target.write(contents);
    }

    delete() {
      this.assertExists();
      files.delete(this.uri);
    }
  }

  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (!idempotent) {
        this.assertExists(false);
      }
      directories.add(this.uri);
    }

    list() {
      this.assertExists();
      return [...directories, ...files.keys()]
        .filter((uri) => path.dirname(uri) === this.uri)
        .map((uri) => (files.has(uri) ? new File(uri) : new Directory(uri)));
    }

    delete() {
      this.list().forEach((entry) => entry.delete());
      directories.delete(this.uri);
    }
  }

  const Paths = { document: new Directory('/app/Documents'), cache: new Directory('/app/Caches') };
  return { expoFileSystem: { Directory, File, Paths }, listFilePaths: () => [...files.keys()] };
}
