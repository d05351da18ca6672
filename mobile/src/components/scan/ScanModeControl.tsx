import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { SCAN_MODES, type ScanMode } from '@/hooks/scan/useScanMode';

interface ScanModeControlProps {
  value: ScanMode;
  onChange: (mode: ScanMode) => void;
}

export function ScanModeControl(props: ScanModeControlProps) {
  const { t } = useTranslation('scan');
  const options = SCAN_MODES.map((value) => ({ value, label: t(`mode.${value}`) }));
  return <SegmentedControl accessibilityLabel={t('mode.label')} options={options} {...props} />;
}
