import EditAbout from '@/app/routes/EditAbout';
import EditBio from '@/app/routes/EditBio';
import EditInterests from '@/app/routes/EditInterests';
import EditIntro from '@/app/routes/EditIntro';
import EditPhotos from '@/app/routes/EditPhotos';
import EditProfile from '@/app/routes/EditProfile';
import Location from '@/app/routes/Location';
import Preferences from '@/app/routes/Preferences';
import PreviewIntro from '@/app/routes/PreviewIntro';
import Recorder from '@/app/routes/Recorder';
import TrimIntro from '@/app/routes/TrimIntro';
import { SLIDE_UP_OPTIONS, Stack } from '@/app/stack';

export const studioFlow = (
  <Stack.Group>
    <Stack.Screen name="Recorder" component={Recorder} options={SLIDE_UP_OPTIONS} />
    {/* The iOS back gesture would conflict with dragging the start handle. */}
    <Stack.Screen name="TrimIntro" component={TrimIntro} options={{ gestureEnabled: false }} />
    <Stack.Screen name="PreviewIntro" component={PreviewIntro} />
  </Stack.Group>
);

export const profileFlow = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfile} />
    <Stack.Screen name="EditAbout" component={EditAbout} />
    <Stack.Screen name="EditPhotos" component={EditPhotos} />
    <Stack.Screen name="EditIntro" component={EditIntro} />
    <Stack.Screen name="EditBio" component={EditBio} />
    <Stack.Screen name="EditInterests" component={EditInterests} />
    <Stack.Screen name="Preferences" component={Preferences} />
    <Stack.Screen name="Location" component={Location} />
  </Stack.Group>
);
