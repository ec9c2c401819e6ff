import type { Plan } from '@second-take/contract';
import { View } from 'react-native';
import { OptionRow, Pill, Skeleton, Text } from '@/components/ui';
import type { StorePlan } from '@/services/billing/types';
import { formatPlanPrice, getYearlySavingPercent, PLAN_LABELS } from '@/utils/subscription';

interface PlanPickerProps {
  plans: StorePlan[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  const savingPercent = getYearlySavingPercent(plans);
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3">
      {plans.map(({ plan, displayPrice }) => (
        <OptionRow
          key={plan}
          label={PLAN_LABELS[plan].name}
          selected={plan === selectedPlan}
          tag={
            plan === 'yearly' && savingPercent > 0 && <Pill variant="plus" label={`Save ${savingPercent}%`} />
          }
          trailing={
            <Text weight="bold" className="max-w-[50%]">
              {formatPlanPrice({ plan, displayPrice })}
            </Text>
          }
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-[62px] rounded-[20px]" />
      <Skeleton className="h-[62px] rounded-[20px]" />
    </View>
  );
}
