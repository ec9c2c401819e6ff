import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';
import { Text } from './Text';

interface StepFrameProps extends Pick<HeaderProps, 'exit' | 'onExit'> {
  progress?: { step: number; of: number };
  title: string;
  help: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** Layout for one step of setup or authentication. */
export function StepFrame({ progress, title, help, footer, children, ...exit }: StepFrameProps) {
  const header = (
    <View className="px-1">
      <Header {...exit}>
        {progress && (
          <>
            <ProgressBar
              label={`Step ${progress.step} of ${progress.of}`}
              value={progress.step / progress.of}
              className="flex-1"
            />
            <Text aria-hidden tone="muted">
              {progress.step} / {progress.of}
            </Text>
          </>
        )}
      </Header>
    </View>
  );
  return (
    <Screen wideGutters header={header} footer={footer}>
      <View className="gap-2.5 pt-2.5">
        <Text role="heading" variant="step">
          {title}
        </Text>
        <Text tone="muted">{help}</Text>
      </View>
      {children}
    </Screen>
  );
}
