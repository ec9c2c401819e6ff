import { Button, InlineNotice } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { describeMissingRequirements } from '@/utils/liveStatus';

/** Explains a hold and each unmet requirement. A pause is explained on its own switch. */
export function LiveStatusNotices() {
  const navigation = useAppNavigation();
  const me = useMe();
  return (
    <>
      {me.underageHold && (
        <InlineNotice
          tone="warning"
          icon="hourglass"
          title="We’re checking a report about your age"
          message={`Someone reported that you may be under 18. You’re out of Discover until a moderator has looked, and your chats carry on. If it’s a mistake, you can write to ${me.supportEmail}.`}
        />
      )}
      {describeMissingRequirements(me).map(({ requirement, title, message, remedy }) => (
        <InlineNotice key={requirement} tone="warning" title={title} message={message}>
          <Button compact label={remedy.label} onPress={() => navigation.navigate(remedy.route)} />
        </InlineNotice>
      ))}
    </>
  );
}
