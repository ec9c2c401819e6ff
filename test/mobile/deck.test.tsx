import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { CardFace } from '@/components/discover/CardFace';
import { ProfileDetailScreen } from '@/components/profileDetail/ProfileDetailScreen';
import { devicePreferencesChanged } from '@/store/device/slice';
import { buildCard, buildId, buildMatch, buildMe } from '../app-logic/support/builders';
import { buildErrorReply } from './support/fakeServer';
import { activePlayers } from './support/fakeVideo';
import { renderApp } from './support/renderApp';
import { renderScreen } from './support/renderScreen';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const getIntroUrl = (name) => `http://server.invalid/${name}.mp4`;
const getPosterUrl = (name) => `http://server.invalid/${name}.webp`;
const buildNamedCard = (displayName, index) =>
  buildCard({
    userId: buildId(10 + index),
    displayName,
    video: {
      ...buildCard().video,
      url: getIntroUrl(displayName),
      posterUrl: getPosterUrl(displayName),
      thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
      caption: `Hello from ${displayName}`,
    },
  });

const getButton = (name) => screen.getByRole('button', { name });
const findTopCard = (name) => screen.findByRole('button', { name: new RegExp(`^${name}, .*Open profile`) });
const getPlayer = (name) => [...activePlayers].find(({ source }) => source?.uri === getIntroUrl(name));
const getPlayingUrls = () =>
  [...activePlayers].filter(({ playing }) => playing).map(({ source }) => source.uri);
const hasPoster = (name) =>
  screen.UNSAFE_getAllByType(Image).some(({ props }) => props.source === getPosterUrl(name));
const reportBuffer = (name, bufferedPosition) =>
  act(() => getPlayer(name).emit('timeUpdate', { currentTime: 1, bufferedPosition }));

async function renderDeck({ me = buildMe(), handlers = {} } = {}) {
  const cards = ['Maya', 'Noor', 'Ama'].map(buildNamedCard);
  const environment = await renderApp({
    me,
    handlers: {
      discover: { items: cards },
      recheckCards: { items: cards },
      getProfile: cards[0],
      recordView: undefined,
      swipe: { match: null, likesLeft: 24 },
      ...handlers,
    },
  });
  fireEvent(await screen.findByTestId('deck'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 640 } },
  });
  await findTopCard('Maya');
  return { ...environment, cards };
}

describe('playback', () => {
  test('the top card plays muted, without interrupting other audio', async () => {
    await renderDeck();
    expect(getPlayer('Maya')).toMatchObject({ playing: true, muted: true, audioMixingMode: 'auto' });
  });

  test('the next card has no player while the top card is short of buffer', async () => {
    await renderDeck();
    reportBuffer('Maya', 1.5);
    expect(getPlayer('Noor')).toBeUndefined();
  });

  test('the next card’s player is released when the top card is about to stall', async () => {
    await renderDeck();
    reportBuffer('Maya', 3);
    expect(getPlayer('Noor')).toBeDefined();
    reportBuffer('Maya', 1.5);
    expect(getPlayer('Noor')).toBeUndefined();
  });

  test('the next card’s poster waits for more buffer than its intro', async () => {
    await renderDeck();
    reportBuffer('Maya', 3);
    expect(hasPoster('Noor')).toBe(false);
    reportBuffer('Maya', 10);
    expect(hasPoster('Noor')).toBe(true);
  });

  test('without autoplay, the next card’s poster loads at once', async () => {
    const card = <CardFace card={buildNamedCard('Noor', 0)} myInterestIds={[]} videoMode="poster" />;
    const { store } = await renderScreen(() => card);
    act(() => void store.dispatch(devicePreferencesChanged({ autoplay: false })));
    expect(hasPoster('Noor')).toBe(true);
  });

  test('a preloaded player waits at the end of its first frame', async () => {
    await renderDeck();
    reportBuffer('Maya', 10);
    expect(getPlayer('Noor').currentTime).toBeCloseTo(1 / 30);
  });

  test('a swipe starts the preloaded player', async () => {
    const { user } = await renderDeck();
    reportBuffer('Maya', 10);
    const preloadedPlayer = getPlayer('Noor');
    expect(preloadedPlayer.playing).toBe(false);
    await user.press(getButton('Pass'));
    expect(preloadedPlayer.playing).toBe(true);
  });

  test('sound stays on for later cards', async () => {
    const { user } = await renderDeck();
    await user.press(getButton('Tap for sound'));
    await user.press(getButton('Pass'));
    expect(getPlayer('Noor').muted).toBe(false);
  });

  test('the caption shows only while muted', async () => {
    const { user } = await renderDeck();
    expect(screen.getByText('Hello from Maya')).toBeOnTheScreen();
    await user.press(getButton('Tap for sound'));
    expect(screen.queryByText('Hello from Maya')).toBeNull();
  });

  test('playback stops in the background', async () => {
    AppState.addEventListener.mockClear();
    await renderDeck();
    const initialState = AppState.currentState;
    AppState.currentState = 'background';
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    const playingUrls = getPlayingUrls();
    AppState.currentState = initialState;
    expect(playingUrls).toEqual([]);
  });

  test('the poster covers the player until its first frame is rendered', async () => {
    await renderDeck();
    const countImages = () => screen.UNSAFE_getAllByType(Image).length;
    const initialCount = countImages();
    act(() => screen.getByTestId('video-view', { includeHiddenElements: true }).props.onFirstFrameRender());
    expect(countImages()).toBe(initialCount - 1);
  });

  test('a poster that loads late puts no thumbhash over a rendered frame', async () => {
    await renderDeck();
    reportBuffer('Maya', 3);
    for (const view of screen.getAllByTestId('video-view', { includeHiddenElements: true })) {
      act(() => view.props.onFirstFrameRender());
    }
    const countThumbhashes = () =>
      screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.placeholder).length;
    const initialCount = countThumbhashes();
    reportBuffer('Maya', 10);
    expect(countThumbhashes()).toBe(initialCount);
  });

  test('preloading continues under a top card whose intro failed while it was preloaded', async () => {
    const { user } = await renderDeck();
    reportBuffer('Maya', 10);
    await act(async () => getPlayer('Noor').emit('statusChange', { status: 'error' }));
    await user.press(getButton('Pass'));
    await waitFor(() => expect(getPlayer('Ama')).toBeDefined());
  });

  test('an expired link is renewed and played', async () => {
    const { cards } = await renderDeck();
    cards[0].video.url = getIntroUrl('renewed');
    act(() => getPlayer('Maya').emit('statusChange', { status: 'error' }));
    await waitFor(() => expect(getPlayingUrls()).toEqual([getIntroUrl('renewed')]));
  });
});

describe('actions', () => {
  test('a like gives light haptic feedback', async () => {
    const { user } = await renderDeck();
    impactAsync.mockClear();
    await user.press(getButton('Like'));
    expect(impactAsync.mock.calls).toEqual([['light']]);
  });

  test('Rewind opens Subscription for a free member', async () => {
    const { user } = await renderDeck();
    await user.press(getButton('Rewind'));
    expect(await screen.findByLabelText('Second Take Plus')).toBeOnTheScreen();
  });

  test('an opener from the Match Modal is prefilled in the chat', async () => {
    const match = buildMatch();
    const { user } = await renderDeck({ handlers: { swipe: { match, likesLeft: 24 }, getMatch: match } });
    await user.press(getButton('Like'));
    await user.press(await screen.findByRole('button', { name: 'Where do you climb?' }));
    expect(await screen.findByDisplayValue('Where do you climb?')).toBeOnTheScreen();
  });

  test('unpausing loads the deck', async () => {
    const { user } = await renderApp({
      me: buildMe({ status: 'paused' }),
      handlers: { updateSettings: buildMe(), discover: { items: [] } },
    });
    await user.press(await screen.findByRole('button', { name: 'Unpause my profile' }));
    expect(await screen.findByText(/No one new nearby/)).toBeOnTheScreen();
  });
});

describe('Profile Detail', () => {
  async function renderProfile(from) {
    const card = buildNamedCard('Maya', 0);
    const environment = await renderScreen(ProfileDetailScreen, {
      params: { userId: card.userId, from },
      handlers: { getProfile: card, recordView: undefined },
    });
    await screen.findByText(card.bio);
    return environment;
  }

  test.each([
    ['deck', 1],
    ['views', 1],
    ['chat', 1],
    ['self', 0],
  ])('opened from %s, it records %d views', async (from, expectedCount) => {
    const { server } = await renderProfile(from);
    expect(server.getRequests('recordView')).toHaveLength(expectedCount);
  });

  test.each(['chat', 'self'])('opened from %s, it has no Like button', async (from) => {
    await renderProfile(from);
    expect(screen.queryByRole('button', { name: 'Like' })).toBeNull();
  });

  test('the pause button pauses the player', async () => {
    const { user } = await renderProfile('deck');
    await user.press(getButton('Pause intro'));
    expect(getPlayingUrls()).toEqual([]);
  });

  test('nothing plays when autoplay is switched off', async () => {
    const { store } = await renderProfile('deck');
    act(() => void store.dispatch(devicePreferencesChanged({ autoplay: false })));
    expect(getPlayingUrls()).toEqual([]);
  });

  test('scrubbing seeks the player', async () => {
    await renderProfile('deck');
    fireEvent(screen.getByLabelText('Position in the intro'), 'valueChange', 12);
    expect(getPlayer('Maya').currentTime).toBe(12);
  });
});

describe('Preferences', () => {
  test('clearing every group shows an error beside the field', async () => {
    const { user } = await renderDeck();
    await user.press(getButton('Preferences'));
    for (const name of ['Women', 'Men']) await user.press(screen.getByRole('checkbox', { name }));
    await user.press(getButton('Save'));
    expect(await screen.findByText('Choose at least one group to see.')).toBeOnTheScreen();
  });

  test('a failed save keeps the edits', async () => {
    const { user } = await renderDeck({
      handlers: { setPreferences: buildErrorReply('internal', 'Try later.') },
    });
    await user.press(getButton('Preferences'));
    await user.press(getButton('Raise maximum distance'));
    await user.press(getButton('Save'));
    await screen.findByText('Try later.');
    expect(screen.getByText('51 km')).toBeOnTheScreen();
  });
});
