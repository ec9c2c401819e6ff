import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/hooks/useMe';
import { getStepsUpTo } from '@/utils/setupSteps';

/**
 * Passes the resumed step and the steps before it to the nested navigator as its initial state, so that
 * Back, the iOS back gesture and Android's back button all work. Returns true once the navigator can mount.
 */
export function useSetupHistory(): boolean {
  const navigation = useNavigation<ScreenProps<'Setup'>['navigation']>();
  const { params } = useRoute<ScreenProps<'Setup'>['route']>();
  const [resumedStep] = useState(useMe().setupStep ?? 'about');
  const [isRestored, setIsRestored] = useState(false);
  if (params?.state && !isRestored) setIsRestored(true);

  useEffect(() => {
    if (isRestored) return;
    navigation.setParams({ state: { routes: getStepsUpTo(resumedStep).map((name) => ({ name })) } });
  }, [isRestored, navigation, resumedStep]);

  return isRestored;
}
