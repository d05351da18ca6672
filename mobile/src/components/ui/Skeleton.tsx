import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { joinClassNames } from './joinClassNames';
import { Pulse } from './motion';
import { useSurface } from './surface';

/** A grey block in the place of a value that is loading; `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  const isLight = useSurface() === 'light';
  return (
    <View
      className={joinClassNames(
        'rounded-control',
        isLight ? 'bg-surfaceSunken' : 'bg-surfaceInverseMuted',
        className,
      )}
    />
  );
}

function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Pulse minimumOpacity={0.55}>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
        {children}
      </View>
    </Pulse>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} className="flex-row items-center">
      <Skeleton className="h-14 w-14" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-3/4" />
        <Skeleton className="h-3 w-1/2" />
      </View>
    </Card>
  ));
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-2.5 pt-1">
          <Skeleton className="h-4 w-1/3" />
          <Skeleton className="h-[52px]" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <View className="h-52 rounded-sheet bg-surfaceSunken" />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}
