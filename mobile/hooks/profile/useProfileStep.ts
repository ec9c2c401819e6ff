import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SetupStep } from '@second-take/contract';
import type { SetupRoutes } from '@/constants/routes/profile';
import { useMe } from '@/hooks/useMe';
import { getNextStep, getSetupProgress } from '@/utils/setupSteps';

export const useSetupNavigation = () => useNavigation<NativeStackNavigationProp<SetupRoutes>>();

/** The differences between a screen in setup and the same screen under Edit profile. */
export function useProfileStep(step: SetupStep) {
  const navigation = useSetupNavigation();
  const isSetup = useMe().setupStep !== null;

  function finishStep() {
    // The member may have left the screen while its save was pending.
    if (!navigation.isFocused()) return;
    if (isSetup) navigation.navigate(getNextStep(step));
    else navigation.goBack();
  }

  return { isSetup, progress: isSetup ? getSetupProgress(step) : undefined, finishStep };
}
