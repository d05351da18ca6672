import { screen } from '@testing-library/react-native';

import { buildDefect, buildFallSystem, buildItem } from '../../../test/builders';
import { passRemaining, signAndSave, syncRemoteChanges } from '../../../test/inspectionSteps';
import { navigateTo, renderApp } from '../../../test/renderApp';

async function saveFitInspection(item, records = {}) {
  const environment = await renderApp({ records: { items: [item], ...records } });
  await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
  await passRemaining();
  await signAndSave();
  return environment;
}

describe('the result of a fit inspection', () => {
  it('says "Do not use" for a component of a failed system', async () => {
    const system = buildFallSystem({ openDefects: [buildDefect()] });

    await saveFitInspection(buildItem({ systemId: system.id }), { fallSystems: [system] });

    expect(await screen.findByText('Do not use')).toBeVisible();
  });

  it('says "Do not use" once a colleague\'s quarantine arrives', async () => {
    const item = buildItem();
    const environment = await saveFitInspection(item);

    await syncRemoteChanges(environment, [
      { type: 'item.quarantine', recordId: item.id, payload: { reason: 'fallArrest' } },
    ]);

    expect(await screen.findByText('Do not use')).toBeVisible();
  });

  it('has no warning for a usable item', async () => {
    await saveFitInspection(buildItem());

    expect(screen.queryByText('Do not use')).toBeNull();
  });
});
