// An image file holds its size as JSON in place of pixels.
import { readFileSync } from 'node:fs';

import { File, Paths, writeFile } from './expo-file-system';
import { SharedObject } from './shared-object';

interface Size {
  width: number;
  height: number;
}

export const SaveFormat = { JPEG: 'jpeg' };

class ImageRef extends SharedObject {
  readonly width: number;
  readonly height: number;

  constructor(size: Size) {
    super();
    this.width = size.width;
    this.height = size.height;
  }

  getSize(): Size {
    this.assertNotReleased();
    return { width: this.width, height: this.height };
  }

  async saveAsync(options: object): Promise<{ uri: string }> {
    const content = JSON.stringify({ ...this.getSize(), ...options });
    return { uri: writeFile(Paths.cache, 'ImageManipulator/output.jpg', content).uri };
  }
}

class Context extends SharedObject {
  private targetSize?: Size;
  private readonly source: string | ImageRef;

  constructor(source: string | ImageRef) {
    super();
    this.source = source;
  }

  resize(size: Size): void {
    this.targetSize = size;
  }

  async renderAsync(): Promise<ImageRef> {
    const sourceSize =
      typeof this.source === 'string'
        ? JSON.parse(readFileSync(new File(this.source).path, 'utf8'))
        : this.source.getSize();
    return new ImageRef(this.targetSize ?? sourceSize);
  }
}

export const ImageManipulator = { manipulate: (source: string | ImageRef) => new Context(source) };
