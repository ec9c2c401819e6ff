import type { RatingAnswer } from '@second-take/contract';
import { ActivityIndicator } from 'react-native';
import { Icon, Pill, Text, Touchable, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme';
import { joinClasses } from '@/utils/joinClasses';

const ANSWERS: Record<RatingAnswer, { label: string; icon: IconName; tone: ColorName }> = {
  no: { label: 'No way', icon: 'close-circle', tone: 'muted' },
  maybe: { label: 'Maybe', icon: 'help-circle', tone: 'plus' },
  yes: { label: 'Yes!', icon: 'heart-circle', tone: 'like' },
};

interface AnswerButtonProps {
  answer: RatingAnswer;
  isSaved: boolean;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function AnswerButton({ answer, isSaved, busy, disabled, onPress }: AnswerButtonProps) {
  const { colors } = useTheme();
  const { label, icon, tone } = ANSWERS[answer];
  return (
    <Touchable
      aria-label={isSaved ? `${label}, your answer` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className={joinClasses(
        'max-h-20 min-h-[58px] grow flex-row items-center gap-4 rounded-group border bg-group px-5',
        isSaved ? 'border-foreground' : 'border-line',
      )}
    >
      <Icon name={icon} size={36} tone={tone} />
      <Text variant="heading" className="flex-1">
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={colors.foreground} />}
      {isSaved && !busy && <Pill variant="primary" label="Saved" />}
    </Touchable>
  );
}
