import type { Notice } from '@second-take/contract';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, IconButton, IconTile, Text, Touchable, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { useBanner } from '@/hooks/notices/useBanner';
import { useOpenNotice } from '@/hooks/notices/useOpenNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/store/hooks';
import { selectListedMatch } from '@/store/matches/selectors';

const ICONS: Record<Notice['kind'], { icon: IconName; tone?: ColorName }> = {
  message: { icon: 'chatbubble' },
  match: { icon: 'heart', tone: 'like' },
  view: { icon: 'eye' },
  views_daily: { icon: 'eye' },
  rating_reminder: { icon: 'sparkles' },
  mutual_yes: { icon: 'heart', tone: 'like' },
  moderation: { icon: 'shield' },
};

const CARD_STYLE = { borderCurve: 'continuous', boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' } as const;

function NoticeIcon({ notice: { kind, matchId } }: { notice: Notice }) {
  const match = useAppSelector((state) => (matchId ? selectListedMatch(state, matchId) : undefined));
  return match ? (
    <Avatar photo={match.profile.photos[0]} size={44} />
  ) : (
    <IconTile {...ICONS[kind]} size={44} />
  );
}

/** Rendered over every member screen. */
export function NoticeBanner() {
  const { top } = useSafeAreaInsets();
  const { notice, dismissBanner } = useBanner();
  const openNotice = useOpenNotice();
  useAnnouncement(notice && `${notice.title}. ${notice.body}`);
  if (!notice) return null;

  return (
    <View className="absolute inset-x-3" style={{ top: top + 6 }}>
      <Animated.View key={notice.id} entering={FadeInUp.duration(220)}>
        <View
          role="status"
          className="flex-row items-center rounded-group border border-line bg-field pr-1"
          style={CARD_STYLE}
        >
          <Touchable
            className="flex-1 flex-row items-center gap-3 py-3 pl-3"
            onPress={() => {
              dismissBanner();
              openNotice(notice);
            }}
          >
            <NoticeIcon notice={notice} />
            <View className="flex-1">
              <Text weight="bold" numberOfLines={1}>
                {notice.title}
              </Text>
              <Text variant="small" tone="muted">
                {notice.body}
              </Text>
            </View>
          </Touchable>
          <IconButton variant="plain" icon="close" label="Dismiss notice" onPress={dismissBanner} />
        </View>
      </Animated.View>
    </View>
  );
}
