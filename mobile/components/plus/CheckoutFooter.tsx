import { View } from 'react-native';
import { Button, InlineNotice, Text } from '@/components/ui';
import { useCheckout } from '@/hooks/plus/useCheckout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StorePlan } from '@/services/billing/types';
import { formatPlanPrice, PLAN_LABELS } from '@/utils/subscription';

export function CheckoutFooter({ storePlan }: { storePlan: StorePlan }) {
  const { runningOperation, notice, deferredReceipt, startPurchase, startRestore, retryVerification } =
    useCheckout();
  // `InlineNotice` announces only errors.
  useAnnouncement(notice?.tone === 'info' ? notice.message : undefined);

  if (deferredReceipt !== null) {
    return (
      <>
        <InlineNotice
          tone="warning"
          title="Your purchase is safe"
          message="We couldn’t switch Plus on yet, and we’ll keep trying. You won’t be charged again."
        />
        <Button
          label="Try again now"
          busy={runningOperation === 'retry'}
          onPress={() => retryVerification(deferredReceipt)}
        />
      </>
    );
  }

  return (
    <>
      <InlineNotice tone={notice?.tone} message={notice?.message} />
      <View className="gap-0.5">
        <Button
          label={`Subscribe for ${formatPlanPrice(storePlan)}`}
          busy={runningOperation === 'purchase'}
          disabled={runningOperation !== null}
          onPress={() => startPurchase(storePlan.plan)}
        />
        <Button
          compact
          variant="plain"
          label="Restore purchases"
          busy={runningOperation === 'restore'}
          disabled={runningOperation !== null}
          onPress={startRestore}
        />
        <Text variant="tiny" weight="regular" tone="muted" centered>
          Renews automatically each {PLAN_LABELS[storePlan.plan].period}. Cancel any time in your store
          account.
        </Text>
      </View>
    </>
  );
}
