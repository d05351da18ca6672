import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { useFormSubmit } from '@/components/feedback/useAction';
import { ActionBar, Button, Header, Screen } from '@/components/ui';

interface TargetFormScreenProps {
  title: string;
  label?: string;
  submission: ReturnType<typeof useFormSubmit>;
  children: ReactNode;
}

/** The frame of an equipment form: its header, its fields and Save. */
export function TargetFormScreen({ title, label, submission, children }: TargetFormScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header leading="close" label={label} title={title} />}
      footer={
        <ActionBar errorMessage={submission.errorMessage}>
          <Button
            label={t('actions.save')}
            icon="checkmark"
            isLoading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </ActionBar>
      }
    >
      {children}
    </Screen>
  );
}
