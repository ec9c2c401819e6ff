import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Renders SVG on a canvas that is 100 units wide, whatever its size in pixels. */
export const render = ({ width, height }: Size, svg: string): Sharp =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 ${(100 * height) / width}">${svg}</svg>`,
    ),
  );

export interface Framing {
  /** Where the middle of the head goes, in canvas units. */
  x: number;
  y: number;
  /** At 1, head and shoulders are as wide as the canvas. */
  zoom: number;
  tilt?: number;
  mirrored?: boolean;
}

export function frame(figure: string, { x, y, zoom, tilt = 0, mirrored = false }: Framing): string {
  const scale = (zoom * 100) / 704;
  return `<g transform="translate(${x} ${y}) rotate(${tilt}) scale(${mirrored ? -scale : scale} ${scale}) translate(-390 -360)">${figure}</g>`;
}
