import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import type { HelpTopic } from '@/help/topics';

import { Button } from './Button';
import { useCardClassName } from './Card';
import { HelpButton } from './helpLinks';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Pictogram } from './Pictogram';
import type { Action } from './SectionLabel';
import { useSurface } from './surface';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type EmptyStateProps = ({ icon: IconName } | { pictogram: string }) & {
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: Action & { icon?: IconName };
  secondaryAction?: Action;
  /** Adds a button that opens the topic's tutorial. Not for use in a sheet, which would cover it. */
  helpTopic?: HelpTopic;
};

export function EmptyState(props: EmptyStateProps) {
  const { title, message, tone, action, secondaryAction, helpTopic } = props;
  const isLight = useSurface() === 'light';
  return (
    <View className="grow items-center justify-center gap-2 px-3 pb-2 pt-6">
      <View
        className={joinClassNames(
          'mb-2 h-28 w-28 items-center justify-center rounded-full',
          isLight ? 'bg-surfaceSunken' : 'bg-surfaceInverseMuted',
        )}
      >
        <View
          className={joinClassNames(
            useCardClassName(),
            'h-[72px] w-[72px] items-center justify-center',
          )}
        >
          {'icon' in props ? (
            <Icon name={props.icon} size={36} color={tone} />
          ) : (
            <Pictogram name={props.pictogram} size={44} />
          )}
        </View>
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-4 self-stretch" {...action} />}
      {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
      {helpTopic && <HelpButton topic={helpTopic} />}
    </View>
  );
}

export function NoMatchState({ onReset }: { onReset?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      secondaryAction={onReset && { label: t('noMatch.reset'), onPress: onReset }}
    />
  );
}

interface ErrorStateProps {
  onRetry: () => void;
  isOffline?: boolean;
  message?: string;
}

export function ErrorState({ onRetry, isOffline = false, message }: ErrorStateProps) {
  const { t } = useTranslation();
  const kind = isOffline ? 'offline' : 'error';
  const title = t(`${kind}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={message ?? t(`${kind}.message`)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

function useBackAction() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return { label: t('actions.goBack'), icon: 'arrow-back', onPress: goBack } as const;
}

export function NoPermissionState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('noPermission.title')}
      message={t('noPermission.message')}
      action={useBackAction()}
    />
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={useBackAction()}
    />
  );
}
