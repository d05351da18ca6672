import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { CheckboxIcon } from './ListRow';
import type { ForegroundColor } from './surface';
import { Text } from './Text';
import { joinLabelParts, Touchable } from './Touchable';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-4';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ForegroundColor;
  /** Takes the position of `icon`, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** A value that would leave the title too little width wraps under it. */
function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  isDestructive,
}: RowContentProps & { value?: string }) {
  const color = isDestructive ? 'danger' : 'primary';
  return (
    <>
      {icon ? <Icon name={icon} color={iconColor ?? color} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-[116px] flex-1">
          <Text variant="secondaryStrong" color={color}>
            {title}
          </Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </View>
        {!!value && (
          <Text variant="secondary" className="shrink">
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron; `null` removes it. Not interactive when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the label that is built from the row's texts. */
  accessibilityLabel?: string;
}

/** A row of a `RowGroup`: a link when it has `onPress`, otherwise a labelled value. */
export function Row({
  value,
  trailing,
  onPress,
  disabled,
  accessibilityLabel,
  ...contentProps
}: RowProps) {
  const content = (
    <>
      <RowContent value={value} {...contentProps} />
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={
        accessibilityLabel ?? joinLabelParts(contentProps.title, contentProps.subtitle, value)
      }
      onPress={() => onPress()}
      disabled={disabled}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}

interface CheckableRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

function CheckableRow({
  role,
  indicator,
  isChecked,
  onChange,
  disabled,
  ...contentProps
}: CheckableRowProps & { role: 'checkbox' | 'radio' | 'switch'; indicator: ReactNode }) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={joinLabelParts(contentProps.title, contentProps.subtitle)}
      onPress={() => onChange(!isChecked)}
      disabled={disabled}
      className="flex-row items-center gap-3 py-3.5"
    >
      <RowContent {...contentProps} />
      {indicator}
    </Touchable>
  );
}

export function CheckboxRow(props: CheckableRowProps) {
  const indicator = <CheckboxIcon isChecked={props.isChecked} />;
  return <CheckableRow role="checkbox" indicator={indicator} {...props} />;
}

export function RadioRow({
  onSelect,
  ...props
}: Omit<CheckableRowProps, 'onChange'> & { onSelect: () => void }) {
  const indicator = props.isChecked ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="secondary" />
  );
  return <CheckableRow role="radio" indicator={indicator} onChange={() => onSelect()} {...props} />;
}

/** The whole row is the switch, so that it can be operated in gloves. */
export function SwitchRow(props: CheckableRowProps) {
  const indicator = (
    <View
      className={joinClassNames(
        'w-[50px] rounded-full p-[3px]',
        props.isChecked ? 'items-end bg-surfaceInverse' : 'items-start bg-borderControl',
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
        {props.isChecked && <Icon name="checkmark" size={16} />}
      </View>
    </View>
  );
  return <CheckableRow role="switch" indicator={indicator} {...props} />;
}
