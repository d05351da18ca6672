import type { Item, ItemType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { ItemForm } from '@/lib/items/itemForm';
import { groupItemsByModel } from '@/lib/lookups';
import type { ModelIdentity } from '@/lib/serial';
import { compareStrings, foldText } from '@/lib/text';

const MAX_SUGGESTION_COUNT = 3;

/** What a new item takes over from its model. The files are shared by reference, not copied. */
export type ModelTemplate = Pick<
  Item,
  | 'manufacturer'
  | 'model'
  | 'category'
  | 'type'
  | 'intervalMonths'
  | 'serviceLifeYears'
  | 'washLimit'
  | 'photoRef'
  | 'documents'
>;

interface ModelSuggestion {
  template: ModelTemplate;
  itemCount: number;
}

export function toModelTemplate(item: Item): ModelTemplate {
  const { manufacturer, model, category, type, intervalMonths, serviceLifeYears } = item;
  const { washLimit, photoRef, documents } = item;
  return {
    manufacturer,
    model,
    category,
    type,
    intervalMonths,
    serviceLifeYears,
    washLimit,
    photoRef,
    documents,
  };
}

/** Of equally common intervals it returns the shortest, which is the safe one. */
function findUsualInterval(items: readonly Item[]): number | undefined {
  const countByInterval = new Map<number, number>();
  for (const { intervalMonths } of items)
    countByInterval.set(intervalMonths, (countByInterval.get(intervalMonths) ?? 0) + 1);
  return [...countByInterval].sort(
    ([firstMonths, firstCount], [secondMonths, secondCount]) =>
      secondCount - firstCount || firstMonths - secondMonths,
  )[0]?.[0];
}

/** Follows the newest item, and takes what that lacks from older ones. */
function suggestModel(items: readonly Item[]): ModelSuggestion[] {
  const newestFirst = [...items].sort((first, second) =>
    compareStrings(second.createdOn, first.createdOn),
  );
  const [newest] = newestFirst;
  if (!newest) return [];
  const template = {
    ...toModelTemplate(newest),
    intervalMonths: findUsualInterval(items) ?? newest.intervalMonths,
    serviceLifeYears: newestFirst.find((item) => item.serviceLifeYears)?.serviceLifeYears ?? null,
    photoRef: newestFirst.find((item) => item.photoRef)?.photoRef ?? null,
    documents: newestFirst.find((item) => item.documents.length > 0)?.documents ?? [],
  };
  return [{ template, itemCount: items.length }];
}

/**
 * The company's most used models among those that contain every word typed so far.
 * With `itemTypes`, only items of those types count.
 */
export function suggestModels(
  records: CompanyRecords,
  typed: ModelIdentity,
  itemTypes?: readonly ItemType[],
): ModelSuggestion[] {
  const words = foldText(`${typed.manufacturer} ${typed.model}`).split(/\s+/);
  return [...groupItemsByModel(records)]
    .filter(([modelKey]) => words.every((word) => modelKey.includes(word)))
    .map(([, items]) => (itemTypes ? items.filter(({ type }) => itemTypes.includes(type)) : items))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap(suggestModel);
}

type Attachments = Pick<ItemForm, 'photoRef' | 'documents'>;

/** Takes the files of `template`, and keeps the user's own: those that none of `registeredItems` has. */
export function mergeAttachments(
  current: Attachments,
  template: Attachments,
  registeredItems: readonly Attachments[],
): Attachments {
  const isOwnPhoto = !registeredItems.some(({ photoRef }) => photoRef === current.photoRef);
  const registeredRefs = new Set(
    registeredItems.flatMap(({ documents }) => documents.map(({ fileRef }) => fileRef)),
  );
  const ownDocuments = current.documents.filter(({ fileRef }) => !registeredRefs.has(fileRef));
  return {
    photoRef: (isOwnPhoto ? current.photoRef : null) ?? template.photoRef,
    documents: [...template.documents, ...ownDocuments],
  };
}
