import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CardFace } from '@/components/discover/CardFace';
import { NoCandidates } from '@/components/discover/NoCandidates';
import { ProfileDetailScreen } from '@/components/profileDetail/ProfileDetailScreen';
import { buildCard, buildId, buildMe } from '../app-logic/support/builders';
import { activePlayers } from './support/fakeVideo';
import { renderScreen } from './support/renderScreen';

const photos = [1, 2, 3].map((number) => ({
  ...buildCard().photos[0],
  id: buildId(number),
  url: `http://server.invalid/large-${number}`,
  smallUrl: `http://server.invalid/small-${number}`,
}));
const card = buildCard({
  photos,
  distanceKm: 7,
  intent: 'casual',
  interests: ['ramen', 'film', 'hiking', 'climbing'],
  video: { ...buildCard().video, prompt: 'My ideal Sunday' },
});

const getPlayer = () => [...activePlayers][0];
const countImages = (url) =>
  screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.source === url).length;

describe('a card', () => {
  const renderCard = () => renderScreen(() => <CardFace card={card} myInterestIds={['climbing']} />);

  test.each(['My ideal Sunday', '7 km away · Something casual', /Climbing/])('shows %s', async (text) => {
    await renderCard();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the first photo beside the name', async () => {
    await renderCard();
    expect(countImages(photos[0].smallUrl)).toBe(1);
  });

  test('shows the first photo again in place of an intro that cannot play', async () => {
    await renderCard();
    act(() => getPlayer().emit('statusChange', { status: 'error' }));
    expect(countImages(photos[0].smallUrl)).toBe(2);
  });
});

describe('Profile Detail', () => {
  const renderProfile = () =>
    renderScreen(ProfileDetailScreen, {
      params: { userId: card.userId, from: 'deck' },
      handlers: { getProfile: card, recordView: undefined },
    });

  test('shows every photo', async () => {
    await renderProfile();
    await screen.findByText(card.bio);
    expect(photos.map(({ url }) => countImages(url))).toEqual([1, 1, 1]);
  });

  test('can turn the sound on', async () => {
    const { user } = await renderProfile();
    await user.press(await screen.findByRole('button', { name: 'Turn sound on' }));
    expect(getPlayer().muted).toBe(false);
  });
});

test('the empty deck widens the distance in one tap', async () => {
  const me = buildMe();
  const { server, user } = await renderScreen(() => <NoCandidates onReload={jest.fn()} />, {
    handlers: { setPreferences: me },
  });
  await user.press(screen.getByRole('button', { name: 'Look up to 100 km' }));
  expect(server.getRequests('setPreferences')).toMatchObject([{ body: { ...me.preferences, maxKm: 100 } }]);
});
