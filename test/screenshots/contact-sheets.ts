import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { inProject } from '../../dev/server/paths';

const OUTPUT_DIRECTORY = inProject('screenshots');
const COLUMN_COUNT = 5;
const GAP = 14;
const CAPTION_HEIGHT = 34;

/** One column for each of `names`, with the dark theme above the light theme. */
async function writeSheet(area: string, names: string[], viewportWidth: number, outputFile: string) {
  const getPath = (name: string, theme: string) =>
    path.join(OUTPUT_DIRECTORY, area, `${name}.${viewportWidth}.${theme}.png`);
  const { width, height } = await sharp(getPath(names[0], 'dark')).metadata();
  const layers = names.flatMap((name, columnIndex): OverlayOptions[] => {
    const left = GAP + columnIndex * (width + GAP);
    const text = `<span foreground="white">${name.replace(/[&<]/g, ' ')}</span>`;
    return [
      { input: { text: { text, font: 'sans bold 16', width, rgba: true } }, left, top: 10 },
      { input: getPath(name, 'dark'), left, top: CAPTION_HEIGHT },
      { input: getPath(name, 'light'), left, top: CAPTION_HEIGHT + height + GAP },
    ];
  });
  const size = { width: GAP + names.length * (width + GAP), height: CAPTION_HEIGHT + 2 * (height + GAP) };
  await sharp({ create: { ...size, channels: 3, background: '#55555c' } })
    .composite(layers)
    .toFile(outputFile);
}

async function writeAreaSheets(area: string, startTimeMs: number) {
  const getModifiedTime = (file: string) => statSync(path.join(OUTPUT_DIRECTORY, area, file)).mtimeMs;
  const names = readdirSync(path.join(OUTPUT_DIRECTORY, area))
    .filter((file) => getModifiedTime(file) >= startTimeMs)
    .flatMap((file) => /^(.+)\.320\.dark\.png$/.exec(file)?.[1] ?? []);
  if (names.length === 0) return;

  for (const file of readdirSync(OUTPUT_DIRECTORY)) {
    if (file.startsWith(`${area}.`)) rmSync(path.join(OUTPUT_DIRECTORY, file));
  }
  for (let sheetNumber = 1; names.length > 0; sheetNumber++) {
    const sheetNames = names.splice(0, COLUMN_COUNT);
    for (const width of [390, 320]) {
      await writeSheet(
        area,
        sheetNames,
        width,
        path.join(OUTPUT_DIRECTORY, `${area}.${width}.${sheetNumber}.png`),
      );
    }
  }
}

/** A global setup whose teardown writes contact sheets of the screenshots taken in this run. */
export default function setUpContactSheets() {
  const startTimeMs = Date.now();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return async () => {
    for (const entry of readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true })) {
      if (entry.isDirectory()) await writeAreaSheets(entry.name, startTimeMs);
    }
  };
}
