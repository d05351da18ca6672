import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignatureCard } from '@/components/signature/SignatureCard';
import type { Signature } from '@/components/signature/useSignature';
import { ActionBar, Button, Screen } from '@/components/ui';

interface SigningScreenProps {
  header: ReactNode;
  signature: Signature;
  signerCaption: string;
  /** Why signing is not possible yet. It removes the pad, so that no signature outlives a change. */
  blockerMessage: string | undefined;
  errorMessage: string | null;
  saveLabel: string;
  isSaving: boolean;
  save: () => void;
  /** A scroll view or list, which takes the space above the pad. */
  children: ReactNode;
}

export function SigningScreen(props: SigningScreenProps) {
  const { header, signature, blockerMessage, errorMessage, children } = props;
  const { t } = useTranslation('inspection');
  return (
    <Screen
      layout="list"
      header={header}
      footer={
        <ActionBar
          caption={blockerMessage ?? t(signature.isSigned ? 'review.final' : 'review.signFirst')}
          errorMessage={errorMessage}
        >
          <Button
            label={props.saveLabel}
            icon="checkmark"
            disabled={blockerMessage !== undefined || !signature.isSigned}
            isLoading={props.isSaving}
            onPress={props.save}
          />
        </ActionBar>
      }
    >
      <View className="flex-1">{children}</View>
      {blockerMessage === undefined && (
        <View className="border-t border-border px-gutter py-3">
          <SignatureCard signature={signature} caption={props.signerCaption} />
        </View>
      )}
    </Screen>
  );
}
