import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { drawBackdrop } from './backdrops';
import { frame, render } from './canvas';
import { drawFigure, type Expression, type Look } from './figure';

export interface Take {
  seconds: number;
  landscape?: boolean;
}

const POSES: Expression[] = [
  { eyes: 'open', mouth: 0 },
  { eyes: 'open', mouth: 0.3 },
  { eyes: 'open', mouth: 1 },
  { eyes: 'closed', mouth: 0 },
];

// The pose of every second frame: a phrase, a blink, another phrase, a smile.
const PERFORMANCE = '001210122101210030122101210003333000';
const FRAMES = Array.from(PERFORMANCE).flatMap((pose) => [pose, pose]);
const FPS = 24;
const LOOP_SECONDS = FRAMES.length / FPS;

const PORTRAIT = { size: { width: 486, height: 864 }, framing: { x: 51, y: 80, zoom: 1.08 } };
const LANDSCAPE = { size: { width: 864, height: 486 }, framing: { x: 50, y: 25, zoom: 0.44 } };

const ffmpeg = (folder: string, args: string[][]) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', ...args.flat()], { cwd: folder });

/** A music box that walks a chord, in a key that follows from the length of the take. */
function soundtrack({ seconds }: Take): string {
  const root = 196 * 2 ** ((seconds % 7) / 12);
  const pitch = `${root}*(4+mod(floor(2*t)*3,5)+eq(mod(floor(2*t)*3,5),3)*2)/4`;
  return `aevalsrc='0.1*sin(2*PI*t*${pitch})*exp(-9*mod(t,0.5))*min(1,200*mod(t,0.5))':s=16000`;
}

/** Writes `intro.mp4` into the folder. One short loop is encoded and then repeated, which keeps this quick. */
export async function filmIntro(look: Look, take: Take, folder: string): Promise<void> {
  const { size, framing } = take.landscape ? LANDSCAPE : PORTRAIT;
  // Larger than the video, so that no corner shows as the picture rocks.
  const still = { width: Math.round(size.width * 0.55) * 2, height: Math.round(size.height * 0.55) * 2 };
  const poseFiles = await Promise.all(
    POSES.map(async (pose, index) => {
      const figure = frame(drawFigure(look, pose), { ...framing, zoom: framing.zoom / 1.1 });
      const file = `pose-${index}.png`;
      await render(still, drawBackdrop(look.palette, 'bokeh') + figure)
        .png({ compressionLevel: 0 })
        .toFile(path.join(folder, file));
      return file;
    }),
  );

  const sway = `sin(2*PI*t/${LOOP_SECONDS})`;
  const filters = [
    'scale=out_color_matrix=bt709,format=yuv420p',
    `loop=-1:${POSES.length},shuffleframes=${FRAMES.join('|')},setpts=N/${FPS}/TB`,
    `crop=iw-20:ih:10-10*${sway}:0:exact=1,rotate=0.03*${sway}:${size.width}:${size.height}`,
  ];
  await ffmpeg(folder, [
    ['-framerate', `${FPS}`, '-i', 'pose-%d.png', '-vf', filters.join(), '-frames:v', `${FRAMES.length}`],
    ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '22', '-threads', '1'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', 'loop.mp4'],
  ]);
  await ffmpeg(folder, [
    ['-stream_loop', '-1', '-i', 'loop.mp4', '-f', 'lavfi', '-i', soundtrack(take), '-t', `${take.seconds}`],
    ['-c:v', 'copy', '-c:a', 'aac', '-aac_coder', 'fast', '-movflags', '+faststart', 'intro.mp4'],
  ]);
  await Promise.all([...poseFiles, 'loop.mp4'].map((file) => rm(path.join(folder, file))));
}
