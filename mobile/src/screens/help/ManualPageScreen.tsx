import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { ManualMarkdown } from '@/components/help/ManualMarkdown';
import { ActionBar, Button, Card, Header, Screen, Text } from '@/components/ui';
import { useManualPage } from '@/hooks/help/useManual';
import type { RootScreenProps } from '@/navigation/types';

export function ManualPageScreen({ route, navigation }: RootScreenProps<'ManualPage'>) {
  const { topic, sectionIndex } = route.params;
  const { t } = useTranslation('help');
  const { title, sections } = useManualPage(topic);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen
      layout="list"
      header={<Header label={t('manual')} title={title} />}
      footer={
        <ActionBar>
          <Button
            label={t('showTutorial')}
            icon="play-circle-outline"
            onPress={() => navigation.navigate('Tutorial', { topic })}
          />
        </ActionBar>
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-3 px-gutter pb-gutter">
        {sections.map(({ heading, markdown }, index) => (
          <View key={index} onLayout={index === sectionIndex ? scrollToSection : undefined}>
            <Card outline={index === sectionIndex ? 'selected' : 'hairline'}>
              {heading !== null && (
                <Text variant="heading" role="heading">
                  {heading}
                </Text>
              )}
              <ManualMarkdown markdown={markdown} />
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
