import type { ItemCreatePayload } from '@/api/types';
import { ItemDetailScreen } from '@/screens/items/ItemDetailScreen';
import { ItemFormScreen } from '@/screens/items/ItemFormScreen';
import { PdfViewerScreen } from '@/screens/items/PdfViewerScreen';

import { Stack } from '../stack';

export type ItemsParamList = {
  ItemDetail: { itemId: string };
  ItemForm:
    | {
        /** The item to edit. The other parameters apply to a new item only. */
        itemId?: string;
        tagUid?: string;
        unitId?: string;
        /** Saves the new item as a component of this system, in the system's unit. */
        fallSystemId?: string;
        prefill?: Partial<ItemCreatePayload>;
        /** Goes back after saving, for a flow that continues. The default opens the new item. */
        returnsOnSave?: boolean;
      }
    | undefined;
  PdfViewer: { path: string; name: string };
};

export const itemsRoutes = (
  <>
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen name="ItemForm" component={ItemFormScreen} />
    <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
  </>
);
