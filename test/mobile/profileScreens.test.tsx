import { INTERESTS } from '@second-take/contract';
import { act, fireEvent, waitFor, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';
import { EditProfileScreen } from '@/components/editProfile/EditProfileScreen';
import { IntroScreen } from '@/components/intro/IntroScreen';
import { RecorderScreen } from '@/components/intro/RecorderScreen';
import { AboutScreen } from '@/components/onboarding/AboutScreen';
import { BioScreen } from '@/components/onboarding/BioScreen';
import { InterestsScreen } from '@/components/onboarding/InterestsScreen';
import { PhotosScreen } from '@/components/photos/PhotosScreen';
import { buildId, buildMe } from '../app-logic/support/builders';
import { createFakeCapture, FAKE_CLIP, FAKE_PHOTO } from '../app-logic/support/fakeCapture';
import { buildOwnMedia, createFakeMediaServer } from '../app-logic/support/fakeMediaServer';
import { buildErrorReply } from './support/fakeServer';
import { activePlayers } from './support/fakeVideo';
import { renderApp } from './support/renderApp';
import { renderScreen } from './support/renderScreen';
import { finishSheetDismissal } from './support/sheet';

const findButton = (name) => screen.findByRole('button', { name });
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

function buildOptions(captureOverrides = {}, me = buildMe()) {
  const { handlers } = createFakeMediaServer(me);
  return { me, handlers, services: { capture: createFakeCapture(captureOverrides) } };
}

const renderSetup = (setupStep, captureOverrides?) =>
  renderApp(buildOptions(captureOverrides, buildMe({ setupStep })));

describe('permissions', () => {
  const denyPermission = (deniedPermission) => async (permission) => permission !== deniedPermission;

  test.each(['camera', 'microphone'])('a denied %s offers the library', async (permission) => {
    const { user, navigations } = await renderScreen(
      IntroScreen,
      buildOptions({ requestPermission: denyPermission(permission) }),
    );
    await user.press(await findButton('Record an intro'));
    expect(await screen.findByText(/Choose from your library instead/)).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });

  test('a denied library leads to Settings', async () => {
    const openSettings = jest.fn();
    const { user } = await renderScreen(
      IntroScreen,
      buildOptions({ requestPermission: denyPermission('library'), openSettings }),
    );
    await user.press(await findButton('Choose from library'));
    await user.press(await findButton('Open Settings'));
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('setup', () => {
  test('the system back button returns from a resumed step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSetup('preferences');
    await screen.findByText('Go live');

    act(() => void addEventListener.mock.calls.some(([, handleBackPress]) => handleBackPress()));

    expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
  });

  test('a picker result that arrives after Back is ignored', async () => {
    const pickVideo = () => new Promise((resolve) => setTimeout(() => resolve(FAKE_CLIP.uri), 60_000));
    const { user } = await renderSetup('intro', { pickVideo });
    await user.press(await findButton('Choose from library'));
    await screen.findByText('Preparing your video');

    await user.press(await findButton('Back'));
    await advanceSeconds(61);

    expect(screen.getByText('Show your face first')).toBeOnTheScreen();
    expect(screen.queryByText('Keep the best part')).toBeNull();
  });

  test('a clip whose preview fails to play is uploaded as a draft', async () => {
    const { user } = await renderSetup('intro');
    await user.press(await findButton('Choose from library'));
    await user.press(await findButton('Preview my intro'));
    await findButton('Use this intro');

    act(() => activePlayers.forEach((player) => player.emit('statusChange', { status: 'error' })));
    await user.press(await findButton('Upload, then preview'));

    expect(await screen.findByText('Your intro is ready to preview')).toBeOnTheScreen();
  });
});

describe('recorder', () => {
  function buildCameraOptions() {
    let startTimeMs;
    let stopRecording;
    const recordVideo = (maxDurationSec) =>
      new Promise((resolve) => {
        startTimeMs = Date.now();
        stopRecording = () => resolve(FAKE_CLIP.uri);
        setTimeout(stopRecording, maxDurationSec * 1000);
      });
    function FakeCamera({ ref, onReady }) {
      useImperativeHandle(ref, () => ({ recordVideo, stopRecording: () => stopRecording() }));
      useEffect(() => void onReady(), [onReady]);
      return null;
    }
    return buildOptions({
      Camera: FakeCamera,
      getVideoDuration: async () => (Date.now() - startTimeMs) / 1000,
    });
  }

  async function startRecording() {
    const environment = await renderScreen(RecorderScreen, buildCameraOptions());
    await environment.user.press(await findButton('Start recording'));
    for (const digit of ['3', '2', '1']) await screen.findByText(digit);
    await findButton('Stop recording');
    return environment;
  }

  test('stops at 30 s and opens the trimmer', async () => {
    const { navigations } = await startRecording();
    await advanceSeconds(31);
    expect(navigations).toMatchObject([{ name: 'TrimIntro', params: { clip: { durationSec: 30 } } }]);
  });

  test('a take under 15 s is rejected with its length', async () => {
    const { user, navigations } = await startRecording();
    await advanceSeconds(9);
    await user.press(await findButton('Stop recording'));
    expect(await screen.findByText(/That clip is 9\.\d s long/)).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });
});

describe('photos', () => {
  /** The grid renders its slots after its first layout event. */
  const layOutGrid = () =>
    fireEvent(screen.getByTestId('photo-grid'), 'layout', {
      nativeEvent: { layout: { width: 342, height: 428 } },
    });

  async function addPhotos(user) {
    layOutGrid();
    await user.press(await findButton('Add photo 1'));
    await user.press(await findButton(/Choose from library/));
    await finishSheetDismissal('Add photos');
  }

  test('a failed tile can be retried', async () => {
    const { user, server } = await renderScreen(PhotosScreen, buildOptions());
    const { uploadMedia } = server.handlers;
    server.handlers.uploadMedia = buildErrorReply('too_fast');
    await addPhotos(user);
    await user.press(await findButton('Photo 1, Tap to retry'));

    server.handlers.uploadMedia = uploadMedia;
    await user.press(await findButton(/Try again/));

    expect(await findButton('Photo 1, Face found')).toBeOnTheScreen();
  });

  test.each([
    ['Make first', 3, [3, 1, 2]],
    ['Move earlier', 3, [1, 3, 2]],
    ['Move later', 1, [2, 1, 3]],
  ])('"%s" on photo %d sends the order %j', async (label, photoNumber, expectedOrder) => {
    const photos = [1, 2, 3].map((number) => buildOwnMedia({ id: buildId(number) }));
    const me = buildMe({ profile: { ...buildMe().profile, photos } });
    const { user, server } = await renderScreen(PhotosScreen, { me, handlers: { orderPhotos: null } });
    layOutGrid();
    await user.press(await findButton(new RegExp(`^Photo ${photoNumber}`)));
    await user.press(await findButton(new RegExp(label)));
    await waitFor(() =>
      expect(server.getRequests('orderPhotos')).toMatchObject([
        { body: { ids: expectedOrder.map(buildId) } },
      ]),
    );
  });

  test('only six of eight picked photos are uploaded', async () => {
    const { user, server } = await renderScreen(
      PhotosScreen,
      buildOptions({ pickPhotos: async () => Array(8).fill(FAKE_PHOTO) }),
    );
    await addPhotos(user);
    await advanceSeconds(5);
    expect(server.getRequests('uploadMedia')).toHaveLength(6);
  });
});

test('a custom gender label is saved with the chosen group', async () => {
  const { user, server } = await renderScreen(AboutScreen, { handlers: { updateProfile: buildMe() } });
  await user.press(await findButton('More'));
  await user.press(screen.getByLabelText('In my own words'));
  await user.paste(screen.getByLabelText('Your gender'), 'Two-spirit');
  await user.press(screen.getByLabelText('Non-binary people'));
  await user.press(await findButton('Save'));
  await waitFor(() =>
    expect(server.getRequests('updateProfile')).toMatchObject([
      { body: { gender: 'Two-spirit', genderGroup: 'nonbinary' } },
    ]),
  );
});

test('a bio over the limit gets an error and keeps its text', async () => {
  const { user } = await renderScreen(BioScreen);
  await user.paste(screen.getByLabelText('Bio'), 'a'.repeat(501));
  await user.press(await findButton('Save'));
  expect(await screen.findByText('Keep it to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
});

test('an eleventh interest is rejected with a message', async () => {
  const profile = { ...buildMe().profile, interests: INTERESTS.slice(0, 10).map(({ id }) => id) };
  const { user } = await renderScreen(InterestsScreen, { me: buildMe({ profile }) });
  await user.press(screen.getByLabelText(INTERESTS[10].label));
  expect(await screen.findByText(/Remove one to add another/)).toBeOnTheScreen();
  expect(screen.getByLabelText(INTERESTS[10].label)).not.toBeChecked();
});

test('Edit profile previews my own profile', async () => {
  const { user, navigations } = await renderScreen(EditProfileScreen);
  await user.press(await findButton('Preview'));
  expect(navigations).toMatchObject([
    { name: 'ProfileDetail', params: { userId: buildMe().id, from: 'self' } },
  ]);
});
