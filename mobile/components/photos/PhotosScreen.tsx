import { useState } from 'react';
import { DeviceRequestNotice } from '@/components/onboarding/DeviceRequestNotice';
import { ProfileStepFrame } from '@/components/onboarding/ProfileStepFrame';
import { Button, InlineNotice, Sheet } from '@/components/ui';
import { usePhotoEditor } from '@/hooks/profile/usePhotoEditor';
import { useProfileStep } from '@/hooks/profile/useProfileStep';
import { useMe } from '@/hooks/useMe';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoGrid } from './PhotoGrid';
import { PhotoMenu } from './PhotoMenu';

export function PhotosScreen() {
  const { missing, supportEmail } = useMe();
  const { isSetup, finishStep } = useProfileStep('photos');
  const { items, requestState, pickPhotos, movePhoto } = usePhotoEditor();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [menuItemKey, setMenuItemKey] = useState<string | null>(null);

  const menuItem = items.find(({ key }) => key === menuItemKey);
  const closeMenu = () => setMenuItemKey(null);
  const firstVisiblePhoto = items.find(({ media }) => media?.status === 'ready')?.media;
  const failedState = items.map(({ state }) => state).find((state) => state.status === 'failed');

  return (
    <ProfileStepFrame
      step="photos"
      title={isSetup ? 'Show your face first' : 'Your photos'}
      help="Add up to six. Your first photo must clearly show your face. Hold and drag to reorder."
      footer={
        <Button
          label={isSetup ? 'Continue' : 'Done'}
          disabled={isSetup && missing.includes('photo')}
          onPress={finishStep}
        />
      }
    >
      <DeviceRequestNotice state={requestState} />
      {requestState.status === 'pending' && <InlineNotice icon="hourglass" message="Preparing your photos" />}
      {firstVisiblePhoto?.faceDetected === false && (
        <InlineNotice
          tone="warning"
          title="We can’t see a face in your first photo"
          message={`Put a clear, well-lit one first. If we keep missing you, write to ${supportEmail} and a person will look.`}
        />
      )}
      <InlineNotice tone="error" title="A photo didn’t upload" message={failedState?.message} />
      <PhotoGrid
        items={items}
        onAdd={() => setIsAddSheetOpen(true)}
        onPressItem={({ key }) => setMenuItemKey(key)}
        onMoveItem={movePhoto}
      />
      <AddPhotoSheet
        isOpen={isAddSheetOpen}
        onChooseSource={pickPhotos}
        onClose={() => setIsAddSheetOpen(false)}
      />
      <Sheet open={menuItem !== undefined} label="Photo options" onClose={closeMenu}>
        {menuItem && <PhotoMenu item={menuItem} items={items} onMove={movePhoto} onClose={closeMenu} />}
      </Sheet>
    </ProfileStepFrame>
  );
}
