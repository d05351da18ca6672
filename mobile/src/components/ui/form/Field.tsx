import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { joinLabelParts } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export interface ControlledFieldProps<Values extends FieldValues, Value> extends FieldLabelProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldProps extends FieldLabelProps {
  /** A translation key such as `errors:required`, or text that is already translated. */
  error?: string;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, isOptional, error, children }: FieldProps) {
  const { t, i18n } = useTranslation();
  const errorText = error && i18n.exists(error) ? t(error, { defaultValue: error }) : error;
  useAnnouncement(errorText && joinLabelParts(label, errorText));
  return (
    <View className="gap-1.5 pb-1">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="secondaryStrong" className="shrink">
          {label}
        </Text>
        {isOptional && <Text variant="caption">{t('field.optional')}</Text>}
      </View>
      {children}
      {errorText ? (
        <View role="alert" className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name="alert-circle" size={17} color="danger" />
          </View>
          <Text variant="secondary" color="danger" className="flex-1">
            {errorText}
          </Text>
        </View>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
