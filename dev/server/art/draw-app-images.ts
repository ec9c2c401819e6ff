// Redraws the pictures that ship with the app: npx tsx dev/server/art/draw-app-images.ts
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { castMember } from '../demo/cast';
import { inProject } from '../paths';
import { drawPhoto, PORTRAIT } from './photos';

const RED = '#FF2D55';
const CLEAR = '#00000000';
const WORDMARK_FONT = fileURLToPath(
  import.meta.resolve('@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf'),
);

const save = (name: string, picture: Sharp) => picture.toFile(inProject('mobile/assets/images', name));

/** White lettering with the recording dot on its baseline. */
async function mark(words: string, dotColour: string): Promise<Buffer> {
  const text = `<span foreground="white" letter_spacing="-12000">${words}</span>`;
  const { data, info } = await sharp({
    text: { text, font: 'DM Serif Display 800', fontfile: WORDMARK_FONT, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const [dot, gap] = [200, 36];
  const circle = `<svg width="${dot}" height="${dot}"><circle cx="50%" cy="50%" r="50%" fill="${dotColour}"/></svg>`;
  return sharp(data)
    .extend({ right: gap + dot, background: CLEAR })
    .composite([{ input: Buffer.from(circle), left: info.width + gap, top: info.height - dot }])
    .toBuffer();
}

async function tile(art: Buffer, side: number, share: number, background: string): Promise<Sharp> {
  const input = await sharp(art)
    .resize(Math.round(side * share))
    .toBuffer();
  return sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true });
}

const monogram = await mark('st', RED);
const whiteMonogram = await mark('st', 'white');

await save('icon.png', await tile(monogram, 1024, 0.66, 'black'));
await save('favicon.png', await tile(monogram, 64, 0.8, 'black'));
// Android may mask an adaptive icon down to a circle of 61% of its side.
await save('adaptive-icon.png', await tile(monogram, 1024, 0.44, CLEAR));
await save('adaptive-icon-monochrome.png', await tile(whiteMonogram, 1024, 0.44, CLEAR));
await save('notification-icon.png', await tile(whiteMonogram, 96, 0.9, CLEAR));
await save(
  'splash.png',
  sharp(await mark('second take', RED))
    .resize(1024, 1024, { fit: 'contain', background: CLEAR })
    .png({ palette: true }),
);

for (const [index, name] of ['Noor', 'Maya', 'Kai', 'Theo', 'Ama', 'Inês'].entries()) {
  const expression = { eyes: index % 2 === 0 ? 'closed' : 'open', mouth: 0 } as const;
  const portrait = drawPhoto(castMember(name).look, { ...PORTRAIT, expression, y: 68 });
  await save(`welcome-${index + 1}.webp`, portrait.resize(480).webp({ quality: 85 }));
}
