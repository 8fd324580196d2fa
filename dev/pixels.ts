import loadCanvasKit from 'canvaskit-wasm';

export interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha, row by row. */
  data: Uint8Array;
}

let engine: ReturnType<typeof loadCanvasKit> | undefined;

/** Decodes a PNG or JPEG screenshot. */
export async function decodePixels(encoded: Uint8Array): Promise<Pixels> {
  const kit = await (engine ??= loadCanvasKit());
  const image = kit.MakeImageFromEncoded(encoded);
  if (!image) throw new Error('The screenshot could not be decoded.');
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Unpremul,
    colorSpace: kit.ColorSpace.SRGB,
  }) as Uint8Array;
  image.delete();
  return { ...size, data };
}

/** A pixel's darkest channel, which is low for ink of any colour and high for paper. */
export function darkestAt({ data, width }: Pixels, x: number, y: number): number {
  const at = (y * width + x) * 4;
  return Math.min(data[at]!, data[at + 1]!, data[at + 2]!);
}
