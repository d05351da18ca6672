import { en } from '@/i18n/locales/en';

import { PICTOGRAM_PATHS } from './pictograms';

it('has a pictogram for every default category', () => {
  expect([...PICTOGRAM_PATHS.keys()]).toEqual(
    expect.arrayContaining(Object.keys(en.catalog.category)),
  );
});
