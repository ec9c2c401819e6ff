import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SetupStep } from '@second-take/contract';
import { useState } from 'react';
import { Stack } from '@/app/stack';
import { PlaceholderScreen } from '@/components/shell/PlaceholderScreen';
import type { SetupRoutes } from '@/constants/routes/profile';
import { useMe } from '@/hooks/useMe';

const Steps = createNativeStackNavigator<SetupRoutes>();

function SetupSteps() {
  const [initialStep] = useState(useMe().setupStep ?? undefined);
  return (
    <Steps.Navigator initialRouteName={initialStep} screenOptions={{ headerShown: false }}>
      {SetupStep.options.map((step) => (
        <Steps.Screen key={step} name={step} component={PlaceholderScreen} />
      ))}
    </Steps.Navigator>
  );
}

export const setupFlow = <Stack.Screen name="Setup" component={SetupSteps} />;
