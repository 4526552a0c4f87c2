import sharp from 'sharp';

/** Returns a JPEG of one color. */
export async function createTestImage(width: number, height: number): Promise<Uint8Array> {
  const image = sharp({ create: { width, height, channels: 3, background: '#2FAEC7' } });
  return new Uint8Array(await image.jpeg().toBuffer());
}
