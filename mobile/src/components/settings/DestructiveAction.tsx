import { Notice, Row, RowGroup, type IconName } from '@/components/ui';

interface DestructiveActionProps {
  icon: IconName;
  title: string;
  isRunning: boolean;
  errorMessage: string | null;
  onPress: () => void;
}

/** A row in a card of its own, under the message of its last failure. */
export function DestructiveAction({
  isRunning,
  errorMessage,
  ...rowProps
}: DestructiveActionProps) {
  return (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <RowGroup>
        <Row trailing={null} isDestructive disabled={isRunning} {...rowProps} />
      </RowGroup>
    </>
  );
}
