import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { clipFile, fileOf } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { processed, uploadAndWait } from '../../support/uploads';
import { startPartialUpload } from './support/partial-upload';
import { measurePatternError } from './support/pattern';
import {
  downloadFile,
  extractFrame,
  listFiles,
  listImageMetadata,
  listVideoMetadata,
  measureLoudnessLufs,
  probeVideo,
} from './support/served-files';
import {
  BROWSER_MP4,
  BROWSER_WEBM,
  COLOUR_SPACES,
  createPatternClip,
  ENCODERS,
  ORIENTATIONS,
} from './support/video-fixtures';

const MAX_COLOUR_ERROR = 10;
/** In saturated colours, zscale approximates the fixtures' HLG curve and the server's look-up table approximates PQ. */
const MAX_HDR_COLOUR_ERROR = 28;
const EXPECTED_STREAM = {
  codec_name: 'h264',
  pix_fmt: 'yuv420p',
  color_transfer: 'bt709',
  width: 96,
  height: 160,
};

const server = await serverForFile();

async function uploadIntro(path: string, cut = {}) {
  return uploadAndWait(server, await addMember(server), path, { kind: 'video', ...cut });
}

const FORMATS = {
  ...Object.fromEntries(
    Object.entries(ORIENTATIONS).map(([name, orientation]) => [name, { orientation, audio: null }]),
  ),
  HEVC: { encoder: ENCODERS.hevc },
  'full-range Display P3': { colourSpace: COLOUR_SPACES.p3, audio: null },
  'full-range BT.601': { colourSpace: COLOUR_SPACES.bt601, audio: null },
  anamorphic: { filter: 'scale=48:160,setsar=2', audio: null },
  'WebM without a duration': BROWSER_WEBM,
  'fragmented MP4': BROWSER_MP4,
};

describe('picture', () => {
  test.each(Object.entries(FORMATS))(
    '%s input becomes upright 8-bit H.264 in true colour',
    async (_name, options) => {
      const intro = await uploadIntro(await createPatternClip(options));
      expect(intro).toMatchObject({ status: 'ready', width: 96, height: 160 });
      expect((await probeVideo(intro.url)).video).toMatchObject(EXPECTED_STREAM);
      expect(await measurePatternError(await extractFrame(intro.url))).toBeLessThan(MAX_COLOUR_ERROR);
    },
  );

  test.each(['hlg', 'pq'])(
    'rotated 10-bit %s input becomes upright 8-bit H.264 that is not washed out',
    async (name) => {
      const path = await createPatternClip({
        encoder: ENCODERS.hevc,
        colourSpace: COLOUR_SPACES[name],
        orientation: ORIENTATIONS['rotated 90°'],
      });
      expect(await measurePatternError(await extractFrame(path))).toBeGreaterThan(MAX_HDR_COLOUR_ERROR);

      const intro = await uploadIntro(path);
      expect((await probeVideo(intro.url)).video).toMatchObject(EXPECTED_STREAM);
      expect(await measurePatternError(await extractFrame(intro.url))).toBeLessThan(MAX_HDR_COLOUR_ERROR);
    },
  );

  test('a landscape clip stays landscape, with its short side reduced to 720', async () => {
    const intro = await uploadIntro(
      await createPatternClip({ width: 1000, height: 800, frameRate: 1, audio: null }),
    );
    expect((await probeVideo(intro.url)).video).toMatchObject({ width: 900, height: 720 });
  });

  test('a 120 fps clip is served at 30 fps', async () => {
    const intro = await uploadIntro(await createPatternClip({ frameRate: 120, audio: null }));
    expect((await probeVideo(intro.url)).video).toMatchObject({ avg_frame_rate: '30/1', nb_frames: '450' });
  });

  test('a variable frame rate with a stall becomes constant and keeps its duration', async () => {
    const filter = "select='not(between(t,3,6))'";
    const intro = await uploadIntro(
      await createPatternClip({ frameRate: 24, filter, outputOptions: '-fps_mode vfr', audio: null }),
    );
    expect((await probeVideo(intro.url)).video).toMatchObject({ avg_frame_rate: '24/1', nb_frames: '360' });
  });

  test('a WebM whose header claims 1,000 fps is served at the rate of its packets', async () => {
    const bytes = await readFile(await createPatternClip(BROWSER_WEBM));
    const defaultDurationOffset = bytes.indexOf('23e38384', 'hex') + 4;
    bytes.writeUInt32BE(1_000_000, defaultDurationOffset);
    const path = await fileOf(bytes);
    expect((await probeVideo(path)).video.avg_frame_rate).toBe('1000/1');
    const intro = await uploadIntro(path);
    expect((await probeVideo(intro.url)).video.avg_frame_rate).toBe('10/1');
  });

  test('the poster is the upright first frame in true colour', async () => {
    const intro = await uploadIntro(
      await createPatternClip({ ...FORMATS['rotated 90°'], filter: "negate=enable='gt(t,0.5)'" }),
    );
    expect(await measurePatternError(await downloadFile(intro.posterUrl))).toBeLessThan(MAX_COLOUR_ERROR);
  });

  test('the poster skips a black first frame', async () => {
    const intro = await uploadIntro(await createPatternClip({ filter: 'fade=in:d=0.5', audio: null }));
    expect(await measurePatternError(await downloadFile(intro.posterUrl))).toBeLessThan(MAX_COLOUR_ERROR);
  });
});

describe('audio', () => {
  test.each([
    ['no audio track', null],
    ['a silent audio track', 'anullsrc=sample_rate=16000'],
  ])('a clip with %s is served without audio', async (_name, audio) => {
    const intro = await uploadIntro(await createPatternClip({ audio }));
    expect((await probeVideo(intro.url)).streams).toMatchObject([{ codec_type: 'video' }]);
  });

  test.each([-15, 15])('audio with a gain of %i dB is normalised to -16 LUFS', async (gainDb) => {
    const intro = await uploadIntro(
      await createPatternClip({ audio: `sine=440:sample_rate=16000,volume=${gainDb}dB` }),
    );
    expect(await measureLoudnessLufs(intro.url)).toBeCloseTo(-16, 0);
  });

  test.each([8000, 22_050, 96_000])(
    'audio sampled at %i Hz is served as 48 kHz mono AAC',
    async (sampleRate) => {
      const intro = await uploadIntro(
        await createPatternClip({
          audio: `sine=sample_rate=${sampleRate}:duration=2`,
          outputOptions: '-ac 2',
        }),
      );
      expect((await probeVideo(intro.url)).audio).toMatchObject({
        codec_name: 'aac',
        sample_rate: '48000',
        channels: 1,
      });
    },
  );

  test('a cut that starts after the audio has ended is ready', async () => {
    const path = await createPatternClip({ durationSec: 20, audio: 'sine=440:duration=2' });
    expect(await uploadIntro(path, { startSec: 4, endSec: 20 })).toMatchObject({
      status: 'ready',
      durationSec: 16,
    });
  });
});

describe('duration', () => {
  test.each([15, 30])('a clip of %d s is ready', async (durationSec) => {
    expect(await uploadIntro(await clipFile(durationSec))).toMatchObject({ status: 'ready', durationSec });
  });

  test.each([
    [14.9, 'too_short'],
    [30.1, 'too_long'],
    [33.2, 'too_long'],
  ])('a clip of %d s fails as %s', async (durationSec, code) => {
    const { failure } = await uploadIntro(await clipFile(durationSec));
    expect(failure).toEqual({
      code,
      message: `That clip is ${durationSec} s long. Your intro needs 15–30 seconds.`,
    });
  });

  test('only the frames between the cut points are served', async () => {
    const path = await createPatternClip({
      durationSec: 33.2,
      filter: "negate=enable='not(between(t,10.25,26.25))'",
    });
    const intro = await uploadIntro(path, { startSec: 10.3, endSec: 26.3 });
    expect(Number((await probeVideo(intro.url)).format.duration)).toBeCloseTo(16, 1);
    for (const timeSec of [0, 15.9])
      expect(await measurePatternError(await extractFrame(intro.url, timeSec))).toBeLessThan(
        MAX_COLOUR_ERROR,
      );
  });

  test('a cut is measured against the real end of the clip', async () => {
    const { failure } = await uploadIntro(await clipFile(20), { startSec: 10, endSec: 30 });
    expect(failure.message).toContain('10.0 s long');
  });
});

describe('served file', () => {
  test('neither a geotagged clip nor its poster keeps any metadata', async () => {
    const outputOptions =
      '-metadata location=+48.8584+002.2945/ -metadata make=PhoneMaker -metadata:s:v handler_name=PhoneMaker -metadata creation_time=2024-05-01T10:00:00Z -timecode 10:00:00:00';
    const path = await createPatternClip({ outputOptions });
    expect(await readFile(path, 'latin1')).toContain('+48.8584');

    const intro = await uploadIntro(path);
    expect(listVideoMetadata(await probeVideo(intro.url))).toEqual([]);
    expect((await downloadFile(intro.url)).toString('latin1')).not.toMatch(/48\.8584|PhoneMaker/);
    expect(await listImageMetadata(await downloadFile(intro.posterUrl))).toEqual([]);
  });

  test('incompressible noise stays within 1.4 Mbit/s', async () => {
    const intro = await uploadIntro(
      await createPatternClip({ frameRate: 30, filter: 'noise=alls=100:allf=t', audio: 'anoisesrc=seed=1' }),
    );
    const bitRate = ((await downloadFile(intro.url)).length * 8) / intro.durationSec;
    expect(bitRate).toBeGreaterThan(1_200_000);
    expect(bitRate).toBeLessThanOrEqual(1_400_000);
  });

  test('the index precedes the media data, so that playback can start during the download', async () => {
    const bytes = await downloadFile((await uploadIntro(await createPatternClip({ audio: null }))).url);
    expect(bytes.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  test('the original is deleted once the intro is ready', async () => {
    const { id } = await uploadIntro(await createPatternClip({ audio: null }));
    await expect.poll(() => listFiles(server.mediaDir, id)).toEqual([`${id}.intro.mp4`, `${id}.poster.webp`]);
  });

  test('a video with the name and declared type of a photo is identified by its content', async () => {
    const member = await addMember(server);
    const labels = { fileName: 'holiday.jpg', contentType: 'image/jpeg' };
    const pending = await startPartialUpload(
      server,
      member,
      await createPatternClip({ audio: null }),
      { kind: 'video' },
      labels,
    );
    expect(await processed(member, (await pending.finish()).id)).toMatchObject({ status: 'ready' });
  });
});
