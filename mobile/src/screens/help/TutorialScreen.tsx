import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIllustrations } from '@/components/help/illustrations';
import {
  ActionBar,
  Button,
  Card,
  Header,
  IconButton,
  Screen,
  SegmentBar,
  SummaryCard,
  Text,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';

export function TutorialScreen({ route, navigation }: RootScreenProps<'Tutorial'>) {
  const { topic } = route.params;
  const { t } = useTranslation(['help', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const illustrations = useIllustrations(topic);
  const steps = t(`topics.${topic}.steps`, { returnObjects: true });
  const progress = t('progress', { step: stepIndex + 1, stepCount: steps.length });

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
      {stepIndex < steps.length - 1 ? (
        <Button
          label={t('next')}
          icon="arrow-forward"
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      ) : (
        <Button label={t('common:actions.done')} icon="checkmark" onPress={navigation.goBack} />
      )}
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} scrollKey={progress}>
      <SummaryCard>
        <View aria-hidden className="min-h-60 justify-center gap-4">
          {illustrations[stepIndex]}
        </View>
      </SummaryCard>
      <Card>
        <Text variant="title" role="heading">
          {steps[stepIndex]?.title}
        </Text>
        <Text>{steps[stepIndex]?.text}</Text>
      </Card>
    </Screen>
  );
}
