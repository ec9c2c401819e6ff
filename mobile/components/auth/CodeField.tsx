import { LIMITS } from '@second-take/contract';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, View } from 'react-native';
import { FieldError, Text } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { joinClasses } from '@/utils/joinClasses';
import { normalizeCodeInput } from '@/utils/mailedCode';

// On Android, React Native maps `one-time-code` to the hint for codes sent by SMS.
const AUTOFILL_HINT = Platform.OS === 'android' ? 'email-otp' : 'one-time-code';

interface CodeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Called when an edit leaves all digits filled. */
  onComplete: () => void;
}

/** One box per digit, under a single invisible input that handles typing, paste and autofill. */
export function CodeField<Input extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Input, Output>) {
  const { scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const code: string = value;
  const activeIndex = Math.min(code.length, LIMITS.codeDigits - 1);

  function handleChangeText(text: string) {
    const nextCode = normalizeCodeInput(text, code);
    if (nextCode === code) return;
    onChange(nextCode);
    if (nextCode.length === LIMITS.codeDigits) onComplete();
  }

  function getBorderClass(index: number) {
    if (error) return 'border-error';
    return isFocused && index === activeIndex ? 'border-foreground' : 'border-line';
  }

  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" tone="muted">
        Code
      </Text>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: LIMITS.codeDigits }, (_, index) => (
            <View
              key={index}
              className={joinClasses(
                'h-[60px] flex-1 justify-center rounded-[14px] border bg-field',
                getBorderClass(index),
              )}
            >
              <Text variant="title" weight="bold" centered>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view with an opacity of 0.01 or less. */}
        <TextInput
          ref={ref}
          aria-label="Code"
          aria-invalid={Boolean(error)}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete={AUTOFILL_HINT}
          keyboardAppearance={scheme}
          onChangeText={handleChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="absolute inset-0 text-[1px] text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
