import { useIsFocused } from '@react-navigation/native';
import { INTRO_PROMPTS } from '@second-take/contract';
import { useState } from 'react';
import { LightStatusBar } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { ThemeScope } from '@/context/theme';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { Viewfinder } from './Viewfinder';

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>) {
  const isFocused = useIsFocused();
  const isAppActive = useAppIsActive();
  const [promptIndex, setPromptIndex] = useState(0);
  const prompt = INTRO_PROMPTS[promptIndex] ?? INTRO_PROMPTS[0];

  function shufflePrompt() {
    const offset = 1 + Math.floor(Math.random() * (INTRO_PROMPTS.length - 1));
    setPromptIndex((promptIndex + offset) % INTRO_PROMPTS.length);
  }

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      <LightStatusBar />
      {/* Unmounting releases the camera and the microphone, and discards a take in progress. */}
      {isFocused && isAppActive && (
        <Viewfinder
          prompt={prompt}
          onShufflePrompt={shufflePrompt}
          onRecorded={(clip) => navigation.navigate('TrimIntro', { clip, recordedPrompt: prompt })}
          onClose={() => navigation.goBack()}
        />
      )}
    </ThemeScope>
  );
}
