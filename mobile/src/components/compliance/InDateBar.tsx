import { SegmentBar } from '@/components/ui';
import type { InDateShare } from '@/lib/compliance/overview';

interface InDateBarProps {
  share: InDateShare;
  accessibilityLabel: string;
}

export function InDateBar({ share, accessibilityLabel }: InDateBarProps) {
  return (
    <SegmentBar
      accessibilityLabel={accessibilityLabel}
      segments={[
        { weight: share.inDateCount, color: 'success' },
        { weight: share.totalCount - share.inDateCount, color: 'danger' },
      ]}
    />
  );
}
