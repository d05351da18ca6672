import type { ReactNode } from 'react';

import { SummaryCard, Text } from '@/components/ui';

interface PromptCardProps {
  label?: string;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

/** A summary card that says what to do next. */
export function PromptCard({ label, title, message, children }: PromptCardProps) {
  return (
    <SummaryCard>
      {!!label && <Text variant="label">{label}</Text>}
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
      {children}
    </SummaryCard>
  );
}
