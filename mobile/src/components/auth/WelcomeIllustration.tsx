import { View } from 'react-native';

import { joinClassNames, ScanPulse, StatusChip, Thumbnail } from '@/components/ui';
import { useStatusChip } from '@/components/status/useStatusChip';

const PICTOGRAMS = [
  { name: 'fullBodyHarness', className: 'left-1 top-6 -rotate-6' },
  { name: 'helmet', className: 'right-2 top-2 rotate-6' },
  { name: 'connector', className: 'bottom-8 left-0 rotate-6' },
  { name: 'horizontalLifeline', className: 'bottom-14 right-0 -rotate-6' },
];

/** Equipment around the rings of a tag scan. */
export function WelcomeIllustration() {
  const getStatusChip = useStatusChip();
  return (
    <View aria-hidden className="h-[290px] w-[300px] items-center justify-center self-center">
      <ScanPulse isActive={false} size={280} />
      {PICTOGRAMS.map(({ name, className }) => (
        <View key={name} className={joinClassNames('absolute', className)}>
          <Thumbnail pictogram={name} size={72} />
        </View>
      ))}
      <View className="absolute bottom-6">
        <StatusChip {...getStatusChip('inService')} />
      </View>
    </View>
  );
}
