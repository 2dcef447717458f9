// The part of expo-file-system that the outbox uses, over a set of paths.
export const files = new Set();

export const Paths = { cache: { uri: 'cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Entry {
  contents = () => [...files].filter((uri) => uri.startsWith(`${this.uri}/`));
  create = () => {};
  delete = () => this.contents().forEach((uri) => files.delete(uri));
  get exists() {
    return this.contents().length > 0;
  }
}

export class File extends Entry {
  base64 = async () => `base64 of ${this.uri}`;
  async move({ uri }) {
    await new Promise((resolve) => setTimeout(resolve));
    files.delete(this.uri);
    files.add(uri);
  }
}
