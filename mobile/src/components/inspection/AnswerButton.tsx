import {
  Icon,
  joinClassNames,
  SurfaceContext,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

const SELECTED_CLASS_NAMES = {
  success: 'border-success bg-success',
  danger: 'border-danger bg-danger',
  neutral: 'border-surfaceInverse bg-surfaceInverse',
};

export interface AnswerAppearance {
  icon: IconName;
  tone: keyof typeof SELECTED_CLASS_NAMES;
}

interface AnswerButtonProps extends AnswerAppearance {
  label: string;
  /** What is being answered, for screen readers. */
  question: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One of a row of large answers. */
export function AnswerButton({
  label,
  question,
  icon,
  tone,
  isSelected,
  onSelect,
}: AnswerButtonProps) {
  const { haptics } = useDeviceAdapters();

  function selectAnswer(): void {
    haptics.play(tone === 'danger' ? 'warning' : 'selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${label}: ${question}`}
      onPress={selectAnswer}
      className={joinClassNames(
        'h-answer grow basis-0 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-control border px-1',
        isSelected ? SELECTED_CLASS_NAMES[tone] : 'border-borderControl bg-surface',
      )}
    >
      <SurfaceContext value={isSelected ? 'inverse' : 'light'}>
        <Icon name={icon} size={18} />
        <Text variant="bodyStrong" numberOfLines={1}>
          {label}
        </Text>
      </SurfaceContext>
    </Touchable>
  );
}
