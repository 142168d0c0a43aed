import type { RgbaImage } from '../../src/domain/images';

interface Transform {
  swapsAxes: boolean;
  /** Both refer to the stored image. */
  reversesColumns: boolean;
  reversesRows: boolean;
}

/** By the value of the orientation tag. Every other value means upright. */
const TRANSFORMS: Partial<Record<number, Transform>> = {
  2: { swapsAxes: false, reversesColumns: true, reversesRows: false },
  3: { swapsAxes: false, reversesColumns: true, reversesRows: true },
  4: { swapsAxes: false, reversesColumns: false, reversesRows: true },
  5: { swapsAxes: true, reversesColumns: false, reversesRows: false },
  6: { swapsAxes: true, reversesColumns: false, reversesRows: true },
  7: { swapsAxes: true, reversesColumns: true, reversesRows: true },
  8: { swapsAxes: true, reversesColumns: true, reversesRows: false },
};

export function swapsAxes(orientation: number): boolean {
  return TRANSFORMS[orientation]?.swapsAxes ?? false;
}

export function orientImage(image: RgbaImage, orientation: number): RgbaImage {
  const transform = TRANSFORMS[orientation];
  if (!transform) return image;
  const { width, height } = image;
  const storedPixels = new Uint32Array(image.data.buffer, image.data.byteOffset, width * height);
  const uprightPixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = transform.reversesRows ? height - 1 - y : y;
    for (let x = 0; x < width; x++) {
      const column = transform.reversesColumns ? width - 1 - x : x;
      const index = transform.swapsAxes ? column * height + row : row * width + column;
      uprightPixels[index] = storedPixels[y * width + x];
    }
  }
  const data = new Uint8Array(uprightPixels.buffer);
  return transform.swapsAxes ? { data, width: height, height: width } : { data, width, height };
}
