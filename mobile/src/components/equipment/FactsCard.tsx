import { View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';

/** Half of the card would break a long word, such as a tag UID, and stack a long text. */
const WIDE_VALUE_PATTERN = /\S{13}|.{36}/;

interface Fact {
  label: string;
  value: string;
}

interface FactsCardProps {
  facts: readonly Fact[];
  /** A longer text, at full width under the facts. */
  note?: Fact;
}

export function FactsCard({ facts, note }: FactsCardProps) {
  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3.5">
        {facts.map(({ label, value }) => (
          <View
            key={label}
            accessible
            className={WIDE_VALUE_PATTERN.test(value) ? 'w-full' : 'w-1/2 pr-2'}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="secondaryStrong">{value}</Text>
          </View>
        ))}
      </View>
      {note && (
        <>
          <Divider />
          <View accessible>
            <Text variant="caption">{note.label}</Text>
            <Text variant="secondary" color="primary">
              {note.value}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
