import type { ImportKind } from '@/api/types';
import { ImportScreen } from '@/screens/import/ImportScreen';

import { Stack } from '../stack';

export type TransferParamList = { Import: { kind: ImportKind } | undefined };

export const transferRoutes = <Stack.Screen name="Import" component={ImportScreen} />;
