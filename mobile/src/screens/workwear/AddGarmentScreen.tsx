import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '@/components/feedback/FormScreen';
import { RoleGate } from '@/components/feedback/RoleGate';
import { Button, Card, IconButton, NumberField, SectionLabel, TextField } from '@/components/ui';
import { useGarmentForm } from '@/hooks/workwear/useGarmentForm';
import { canEditStock } from '@/lib/permissions';
import { SizeLine } from '@/lib/workwear/workwearForms';
import type { RootScreenProps } from '@/navigation/types';

/** Tops, European trousers and European shoes. */
const SIZE_RANGES = [
  ['S', 'M', 'L', 'XL', 'XXL'],
  ['46', '48', '50', '52', '54', '56'],
  ['39', '40', '41', '42', '43', '44', '45'],
];

function GarmentEditor({ title, garmentType }: { title: string; garmentType?: string }) {
  const { t } = useTranslation('workwear');
  const { control, sizeLines, addSizes, submission } = useGarmentForm(garmentType);
  return (
    <FormScreen title={title} submission={submission}>
      <TextField
        control={control}
        name="garmentType"
        label={t('fields.garment')}
        placeholder={t('garmentForm.nameExample')}
      />
      <NumberField
        control={control}
        name="lowStockLevel"
        label={t('fields.lowStockLevel')}
        hint={t('fields.lowStockHint')}
        isOptional
      />
      <SectionLabel label={t('garmentForm.sizes')} />
      <View className="flex-row flex-wrap gap-2">
        {SIZE_RANGES.map((sizes) => {
          const range = `${sizes[0]}–${sizes.at(-1)}`;
          return (
            <Button
              key={range}
              variant="secondary"
              size="small"
              label={range}
              icon="add"
              accessibilityLabel={t('garmentForm.addRange', { range })}
              onPress={() => addSizes(sizes)}
            />
          );
        })}
      </View>
      <Card>
        {sizeLines.fields.map(({ id }, index) => (
          <View key={id} className="flex-row gap-2">
            <View className="flex-1">
              <TextField
                control={control}
                name={`sizes.${index}.size`}
                label={t('fields.size')}
                autoCapitalize="characters"
              />
            </View>
            <View className="flex-1">
              <NumberField
                control={control}
                name={`sizes.${index}.quantity`}
                label={t('garmentForm.openingQuantity')}
                placeholder="0"
              />
            </View>
            <View className="pt-7">
              <IconButton
                variant="plain"
                icon="trash-outline"
                accessibilityLabel={t('garmentForm.removeSize', { number: index + 1 })}
                disabled={sizeLines.fields.length === 1}
                onPress={() => sizeLines.remove(index)}
              />
            </View>
          </View>
        ))}
        <Button
          variant="secondary"
          label={t('garmentForm.addSize')}
          icon="add"
          onPress={() => sizeLines.append({ ...new SizeLine() })}
        />
      </Card>
    </FormScreen>
  );
}

export function AddGarmentScreen({ route }: RootScreenProps<'AddGarment'>) {
  const { t } = useTranslation('workwear');
  const garmentType = route.params?.garmentType;
  const title = t(garmentType ? 'garmentForm.addSizes' : 'garmentForm.title');
  return (
    <RoleGate kind="form" title={title} isAllowed={canEditStock}>
      <GarmentEditor title={title} garmentType={garmentType} />
    </RoleGate>
  );
}
