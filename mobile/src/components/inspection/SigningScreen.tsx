import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignatureCard } from '@/components/signature/SignatureCard';
import type { Signature } from '@/components/signature/useSignature';
import { ActionBar, Button, Paused, Screen } from '@/components/ui';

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

type SaveState = Pick<SigningScreenProps, 'isSaving' | 'errorMessage'>;

/** Reaches the action bar while the rest of the screen is paused. */
const SaveStateContext = createContext<SaveState>({ isSaving: false, errorMessage: null });

/** Keeps showing what was signed during a save, which removes the drafts that its props come from. */
export function SigningScreen(props: SigningScreenProps) {
  const { header, signature, blockerMessage, isSaving, errorMessage, children } = props;
  return (
    <SaveStateContext value={{ isSaving, errorMessage }}>
      <Paused isPaused={isSaving}>
        <Screen layout="list" header={header} footer={<SigningActionBar {...props} />}>
          <View className="flex-1">{children}</View>
          {blockerMessage === undefined && (
            <View className="border-t border-border px-gutter py-3">
              <SignatureCard signature={signature} caption={props.signerCaption} />
            </View>
          )}
        </Screen>
      </Paused>
    </SaveStateContext>
  );
}

function SigningActionBar({ signature, blockerMessage, saveLabel, save }: SigningScreenProps) {
  const { t } = useTranslation('inspection');
  const { isSaving, errorMessage } = useContext(SaveStateContext);
  return (
    <ActionBar
      caption={blockerMessage ?? t(signature.isSigned ? 'review.final' : 'review.signFirst')}
      errorMessage={errorMessage}
    >
      <Button
        label={saveLabel}
        icon="checkmark"
        disabled={blockerMessage !== undefined || !signature.isSigned}
        isLoading={isSaving}
        onPress={save}
      />
    </ActionBar>
  );
}
