import { createNativeStackNavigator } from '@react-navigation/native-stack';
import EditAbout from '@/app/routes/EditAbout';
import EditBio from '@/app/routes/EditBio';
import EditInterests from '@/app/routes/EditInterests';
import EditIntro from '@/app/routes/EditIntro';
import EditPhotos from '@/app/routes/EditPhotos';
import GoLive from '@/app/routes/GoLive';
import Location from '@/app/routes/Location';
import { DEFAULT_SCREEN_OPTIONS, FADE_OPTIONS, Stack } from '@/app/stack';
import type { SetupRoutes } from '@/constants/routes/profile';
import { useSetupHistory } from '@/hooks/profile/useSetupHistory';

const Steps = createNativeStackNavigator<SetupRoutes>();

function SetupSteps() {
  const isHistoryRestored = useSetupHistory();
  if (!isHistoryRestored) return null;
  return (
    <Steps.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      <Steps.Screen name="about" component={EditAbout} />
      <Steps.Screen name="photos" component={EditPhotos} />
      <Steps.Screen name="intro" component={EditIntro} />
      <Steps.Screen name="bio" component={EditBio} />
      <Steps.Screen name="interests" component={EditInterests} />
      <Steps.Screen name="location" component={Location} />
      <Steps.Screen name="preferences" component={GoLive} />
    </Steps.Navigator>
  );
}

export const setupFlow = <Stack.Screen name="Setup" component={SetupSteps} options={FADE_OPTIONS} />;
