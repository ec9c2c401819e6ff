import { INTRO_PROMPTS } from '@second-take/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Group, OptionRow, Row, Sheet, Text } from '@/components/ui';

interface PromptPickerProps {
  prompt: string | null;
  onChange: (prompt: string | null) => void;
}

export function PromptPicker({ prompt, onChange }: PromptPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function choosePrompt(option: string | null) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <Group>
        <Row
          icon="chatbox-ellipses"
          label={prompt ? 'Prompt' : 'Add a prompt'}
          detail={prompt ?? 'Say what your intro is about.'}
          onPress={() => setIsOpen(true)}
        />
      </Group>
      <Sheet open={isOpen} label="Choose a prompt" onClose={() => setIsOpen(false)}>
        <Text role="heading" variant="heading" centered>
          What’s your intro about?
        </Text>
        <View role="radiogroup" aria-label="Prompt" className="gap-2">
          {[null, ...INTRO_PROMPTS].map((option) => (
            <OptionRow
              key={option}
              label={option ?? 'No prompt'}
              selected={option === prompt}
              onPress={() => choosePrompt(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
