import type { ItemCreatePayload } from '@/api/types';

export type ItemsParamList = {
  ItemDetail: { itemId: string };
  ItemForm:
    | {
        /** The item to edit. The other parameters apply to a new item only. */
        itemId?: string;
        tagUid?: string;
        unitId?: string;
        prefill?: Partial<ItemCreatePayload>;
        /** Goes back after saving, for a flow that continues. The default opens the new item. */
        returnsOnSave?: boolean;
      }
    | undefined;
  PdfViewer: { path: string; name: string };
};

export const itemsRoutes = <></>;
