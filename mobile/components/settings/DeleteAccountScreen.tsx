import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Confirmation,
  Group,
  Header,
  InlineNotice,
  Row,
  Screen,
  Section,
  Sheet,
} from '@/components/ui';
import { useInlineAction } from '@/hooks/account/useInlineAction';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount } from '@/store/session/thunks';

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);
  const [confirmDeletion, deletion] = useInlineAction(() => dispatch(deleteAccount()));
  const closeSheet = () => setConfirming(false);

  return (
    <Screen header={<Header title="Delete account" />}>
      <InlineNotice
        tone="warning"
        title="Paying for Plus? Cancel it in the store"
        message="Deleting your account doesn’t stop the App Store or Google Play from billing you."
      />
      <Section label="What goes">
        <Group>
          <Row
            icon="eye-off"
            label="Everything is hidden at once"
            detail="Your profile, swipes, matches and messages disappear for everyone."
          />
          <Row
            icon="trash"
            label="Then it’s erased"
            detail="Your photos and intro straight away, and the rest within 30 days."
          />
        </Group>
      </Section>
      <Section label="What stays, for safety">
        <Group>
          <Row
            icon="flag"
            label="Evidence in reports"
            detail="A report keeps its copy of a profile and messages until 90 days after it’s closed. Your photos and video in it go within 30 days."
          />
          <Row
            icon="finger-print"
            label="Suspensions, holds and blocks"
            detail="If you’re suspended, on hold, under an open report or blocked, we keep a scrambled fingerprint of your e-mail address. A suspended address can’t join again. Holds, open reports and blocks carry over to a new account."
          />
        </Group>
      </Section>
      {/* Not in the footer, so that a small screen shows every consequence before the button. */}
      <View className="grow justify-end">
        <Button variant="danger" label="Delete my account" onPress={() => setConfirming(true)} />
      </View>
      <Sheet open={isConfirming} label="Confirm deletion" onClose={closeSheet}>
        <Confirmation
          {...deletion}
          danger
          icon="trash"
          title="Delete your account for good?"
          message="Your profile, matches and messages can’t be brought back."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          onConfirm={confirmDeletion}
          onCancel={closeSheet}
        />
      </Sheet>
    </Screen>
  );
}
