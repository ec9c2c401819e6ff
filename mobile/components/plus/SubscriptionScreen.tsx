import { hasPlus, type Plan } from '@second-take/contract';
import { useState } from 'react';
import { Button, InlineNotice, QueryState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useGetStoreOfferQuery } from '@/store/plus/api';
import { CheckoutFooter } from './CheckoutFooter';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { SubscriptionLayout } from './SubscriptionLayout';

function SubscriptionOffer() {
  const query = useGetStoreOfferQuery(undefined);
  const [preferredPlan, setPreferredPlan] = useState<Plan>('yearly');
  const plans = query.currentData?.plans ?? [];
  const storePlan = plans.find(({ plan }) => plan === preferredPlan) ?? plans[0];
  return (
    <SubscriptionLayout footer={storePlan && <CheckoutFooter storePlan={storePlan} />}>
      {query.currentData?.hasStoreSubscription && (
        <InlineNotice message="Your store account already has Plus. Restore it instead of paying again." />
      )}
      <QueryState query={query} skeleton={<PlanPickerSkeleton />}>
        {() =>
          storePlan ? (
            <PlanPicker plans={plans} selectedPlan={storePlan.plan} onSelect={setPreferredPlan} />
          ) : (
            <InlineNotice
              icon="time"
              title="Subscriptions aren’t on sale yet"
              message="Matching, chat and date ratings are free in the meantime."
            />
          )
        }
      </QueryState>
    </SubscriptionLayout>
  );
}

export function SubscriptionScreen() {
  const navigation = useAppNavigation();
  const { subscription } = useMe();
  if (!hasPlus(subscription)) return <SubscriptionOffer />;
  return (
    <SubscriptionLayout footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      {subscription.status === 'grace' ? (
        <InlineNotice
          tone="warning"
          title="Your renewal hasn’t gone through"
          message="Plus stays on for now. Check the payment method in your store account to keep it."
        />
      ) : (
        <InlineNotice
          icon="sync"
          title="Renews automatically"
          message="Change or cancel your plan any time in your store account. If you cancel, Plus stays on until the date above."
        />
      )}
    </SubscriptionLayout>
  );
}
