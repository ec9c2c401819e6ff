import { LIMITS, type Match } from '@second-take/contract';
import { TextInput, View } from 'react-native';
import { Counter, FieldError, IconButton } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { useComposer } from '@/hooks/chat/useComposer';
import { isolateBidiText } from '@/utils/text';

// A longer name would wrap the placeholder on a 320-point screen.
const MAX_PLACEHOLDER_NAME_LENGTH = 14;

const getPlaceholder = (name: string) =>
  name.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'Message' : `Message ${isolateBidiText(name)}`;

export function Composer({ match, onSend }: { match: Match; onSend: () => void }) {
  const { colors, scheme } = useTheme();
  const { draft, changeDraft, sendDraft, canSend, isNearLimit, error } = useComposer(match);
  const { displayName } = match.profile;

  function handleSend() {
    sendDraft();
    onSend();
  }

  return (
    <View className="gap-1.5 px-4 pb-3 pt-2">
      {(isNearLimit || error !== undefined) && (
        <View className="flex-row items-end gap-3 px-1">
          <View className="flex-1">{error !== undefined && <FieldError message={error} />}</View>
          {isNearLimit && <Counter text={draft} limit={LIMITS.message} />}
        </View>
      )}
      <View className="flex-row items-end gap-2.5">
        <TextInput
          multiline
          aria-label={`Message ${displayName}`}
          placeholder={getPlaceholder(displayName)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.foreground}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.8}
          value={draft}
          onChangeText={changeDraft}
          className="max-h-[124px] min-h-[44px] min-w-0 flex-1 rounded-[22px] bg-field px-4 py-[12px] font-regular text-[16px] leading-[20px] text-foreground web:outline-none web:placeholder-shown:text-foreground web:[field-sizing:content]"
        />
        <IconButton variant="primary" icon="arrow-up" label="Send" disabled={!canSend} onPress={handleSend} />
      </View>
    </View>
  );
}
