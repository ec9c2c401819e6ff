import type { Report } from '@second-take/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, InlineNotice, OptionRow, Photo, Text } from '@/components/ui';
import { useDecideReport } from '@/hooks/moderation/useDecideReport';
import { labelMedia, type LabelledMedia } from '@/utils/moderation';

/** Sheet content that hides one item of `report.media`, or all of them. */
export function HideMediaForm({ report, onClose }: { report: Report; onClose: () => void }) {
  const { decideReport, isDeciding, errorMessage } = useDecideReport(report.id, onClose);
  const [selectedItem, setSelectedItem] = useState<LabelledMedia | null>(null);
  return (
    <>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading" centered>
          What should be hidden?
        </Text>
        <Text tone="muted" centered>
          The member is told. They need a photo and an intro to stay in Discover.
        </Text>
      </View>
      <View role="radiogroup" aria-label="Media to hide" className="gap-2">
        <OptionRow
          label="Everything"
          selected={selectedItem === null}
          onPress={() => setSelectedItem(null)}
        />
        {labelMedia(report.media).map((item) => (
          <OptionRow
            key={item.id}
            label={item.label}
            selected={item.id === selectedItem?.id}
            trailing={
              <Photo
                uri={item.smallUrl ?? item.posterUrl}
                thumbhash={item.thumbhash}
                focus={item.focus}
                className="-my-1 h-11 w-11 rounded-xl"
              />
            }
            onPress={() => setSelectedItem(item)}
          />
        ))}
      </View>
      <InlineNotice tone="error" message={errorMessage} />
      <View className="gap-2.5">
        <Button
          variant="danger"
          label={`Hide ${selectedItem?.label.toLowerCase() ?? 'everything'}`}
          busy={isDeciding}
          onPress={() => void decideReport('hide_media', selectedItem?.id)}
        />
        <Button variant="secondary" label="Cancel" onPress={onClose} />
      </View>
    </>
  );
}
