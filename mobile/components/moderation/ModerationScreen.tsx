import { useState } from 'react';
import { View } from 'react-native';
import { Header, Screen, Segmented } from '@/components/ui';
import { ModerationHistory } from './ModerationHistory';
import { ReportQueue } from './ReportQueue';

const LISTS = [
  { value: 'queue', label: 'Queue' },
  { value: 'history', label: 'History' },
] as const;

export function ModerationScreen() {
  const [selectedList, setSelectedList] = useState<'queue' | 'history'>('queue');
  return (
    <Screen fixed header={<Header title="Moderation" />}>
      <View className="px-4 pb-2">
        <Segmented label="List" options={LISTS} value={selectedList} onChange={setSelectedList} />
      </View>
      {selectedList === 'queue' ? <ReportQueue /> : <ModerationHistory />}
    </Screen>
  );
}
