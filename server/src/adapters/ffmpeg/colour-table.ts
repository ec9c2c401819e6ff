import type { Colour } from './clip';

type Rgb = [number, number, number];

const POINTS = 33;
const DISPLAY_GAMMA = 2.2;
/** ITU-R BT.2408: the brightness that HDR gives to a white sheet of paper. */
const PAPER_WHITE_NITS = 203;
const HLG_PEAK_NITS = 1000;
/** Light below this share of paper white, which includes skin, is left as it is. */
const KNEE = 0.5;

const each = ([red, green, blue]: Rgb, change: (value: number) => number): Rgb => [
  change(red),
  change(green),
  change(blue),
];
const dot = (a: Rgb, b: Rgb) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const TO_BT709: Record<string, [Rgb, Rgb, Rgb] | undefined> = {
  bt2020: [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
  ],
  smpte432: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0983],
  ],
};

/** The two curves of ITU-R BT.2100, from signal to nits. */
const HDR_TO_NITS: Record<string, ((signal: Rgb) => Rgb) | undefined> = {
  'arib-std-b67'(signal) {
    const scene = each(signal, (value) =>
      value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12,
    );
    const gain = HLG_PEAK_NITS * dot(scene, [0.2627, 0.678, 0.0593]) ** 0.2;
    return each(scene, (value) => value * gain);
  },
  smpte2084: (signal) =>
    each(signal, (value) => {
      const power = value ** (1 / 78.84375);
      return 10_000 * (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578);
    }),
};

/** Scales all three channels alike, so that highlights keep their hue. */
function rollOffHighlights(light: Rgb): Rgb {
  const brightest = Math.max(...light);
  if (brightest <= KNEE) return light;
  const excess = (brightest - KNEE) / (1 - KNEE);
  const rolledOff = KNEE + ((1 - KNEE) * excess) / (1 + excess);
  return each(light, (value) => (value * rolledOff) / brightest);
}

function toStandard(signal: Rgb, { transfer = '', primaries = '' }: Colour): Rgb {
  const toNits = HDR_TO_NITS[transfer];
  const rows = TO_BT709[primaries];
  const wide = toNits
    ? each(toNits(signal), (nits) => nits / PAPER_WHITE_NITS)
    : each(signal, (value) => value ** DISPLAY_GAMMA);
  const light: Rgb = rows ? [dot(rows[0], wide), dot(rows[1], wide), dot(rows[2], wide)] : wide;
  return each(
    toNits ? rollOffHighlights(light) : light,
    (value) => Math.min(1, Math.max(0, value)) ** (1 / DISPLAY_GAMMA),
  );
}

export const needsColourTable = ({ transfer = '', primaries = '' }: Colour): boolean =>
  transfer in HDR_TO_NITS || primaries in TO_BT709;

/** A `.cube` look-up table from HDR or wide-gamut RGB to the BT.709 that every phone shows alike. */
export function colourTable(colour: Colour): string {
  const lines = Array.from({ length: POINTS ** 3 }, (_, index) => {
    const signal = each(
      [1, POINTS, POINTS ** 2],
      (stride) => (Math.floor(index / stride) % POINTS) / (POINTS - 1),
    );
    return toStandard(signal, colour)
      .map((value) => value.toFixed(4))
      .join(' ');
  });
  return `LUT_3D_SIZE ${POINTS}\n${lines.join('\n')}\n`;
}
