import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/context/theme';
import { joinClasses } from '@/utils/joinClasses';
import { Counter } from './Counter';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const NO_AUTOCORRECT = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  // The `username` content type pairs this field with the password in iOS Password AutoFill.
  email: { ...NO_AUTOCORRECT, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: NO_AUTOCORRECT,
  search: { ...NO_AUTOCORRECT, enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A search field shows its label as the placeholder. */
  kind?: keyof typeof KINDS;
  hint?: string;
  error?: string;
  /** Shows a counter. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  kind = 'text',
  hint,
  error,
  limit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isSearch = kind === 'search';
  const singleLineClass = isSearch ? 'min-h-[46px] px-2.5' : 'min-h-[54px] px-4';

  return (
    <Field
      label={isSearch ? undefined : label}
      hint={hint}
      error={error}
      focused={focused}
      counter={limit !== undefined && <Counter text={input.value} limit={limit} />}
    >
      <View
        className={joinClasses('flex-row items-center', isSearch && 'pl-3.5', kind === 'password' && 'pr-1')}
      >
        {isSearch && <Icon name="search" size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.foreground}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.8}
          secureTextEntry={kind === 'password' && !isPasswordVisible}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={joinClasses(
            'min-w-0 flex-1 font-regular text-[16px] text-foreground web:outline-none web:placeholder-shown:text-foreground',
            input.multiline ? 'min-h-36 px-4 py-3.5 leading-[22px]' : singleLineClass,
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {isSearch && input.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear"
            onPress={() => input.onChangeText('')}
          />
        )}
      </View>
    </Field>
  );
}
