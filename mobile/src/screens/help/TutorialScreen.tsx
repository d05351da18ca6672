import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIllustrations } from '@/components/help/illustrations';
import {
  ActionBar,
  Button,
  Header,
  IconButton,
  Screen,
  SegmentBar,
  SummaryCard,
  Text,
  Touchable,
  useAnnouncement,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';

export function TutorialScreen({ route, navigation }: RootScreenProps<'Tutorial'>) {
  const { topic } = route.params;
  const { t } = useTranslation(['help', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const illustrations = useIllustrations(topic);
  const steps = t(`topics.${topic}.steps`, { returnObjects: true });
  const progress = t('progress', { step: stepIndex + 1, stepCount: steps.length });
  useAnnouncement(steps[stepIndex]?.title);
  const forwardAction =
    stepIndex < steps.length - 1
      ? ({
          label: t('next'),
          icon: 'arrow-forward',
          onPress: () => setStepIndex(stepIndex + 1),
        } as const)
      : ({
          label: t('common:actions.done'),
          icon: 'checkmark',
          onPress: navigation.goBack,
        } as const);

  const header = (
    <>
      <Header
        leading="close"
        label={progress}
        title={t(`topics.${topic}.title`)}
        actions={
          <IconButton
            icon="book-outline"
            accessibilityLabel={t('readManual')}
            onPress={() => navigation.replace('ManualPage', { topic })}
          />
        }
      />
      <SegmentBar
        accessibilityLabel={progress}
        segments={steps.map((_, index) => (index <= stepIndex ? { color: 'primary' } : {}))}
      />
    </>
  );
  const previousButton = stepIndex > 0 && (
    <Button variant="secondary" label={t('previous')} onPress={() => setStepIndex(stepIndex - 1)} />
  );
  const footer = (
    <ActionBar secondary={previousButton}>
      <Button {...forwardAction} />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} scrollKey={progress}>
      {/* An illustration shows buttons, so a press on it has to respond: it moves forward. */}
      <View aria-hidden className="grow">
        <Touchable
          className="grow"
          accessibilityLabel={forwardAction.label}
          onPress={() => forwardAction.onPress()}
        >
          <SummaryCard className="grow">
            <View className="min-h-60 grow justify-center gap-4">{illustrations[stepIndex]}</View>
          </SummaryCard>
        </Touchable>
      </View>
      <View className="min-h-40 gap-2 px-1 pt-2">
        <Text variant="title" role="heading">
          {steps[stepIndex]?.title}
        </Text>
        <Text color="secondary">{steps[stepIndex]?.text}</Text>
      </View>
    </Screen>
  );
}
