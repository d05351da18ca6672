import { screen, waitFor } from '@testing-library/react-native';

import { createStatusWindow, getOwnStatus } from '@/lib/status';

import { buildFallSystem, buildItem, buildKit, TEST_TODAY } from '../../../test/builders';
import {
  failPoint,
  passRemaining,
  signAndSave,
  syncRemoteChanges,
  waitForInspections,
} from '../../../test/inspectionSteps';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const STITCHING = 'Safety stitching is intact on both sides';

async function openKitInspection() {
  const kit = buildKit();
  const buildMember = (number: number) =>
    buildItem({ kitId: kit.id, serial: `H-${number}`, tagUid: `04AA000${number}` });
  const items = [buildMember(1), buildMember(2), buildMember(3)] as const;
  const environment = await renderApp({ records: { kits: [kit], items: [...items] } });
  await navigateTo('Inspection', { targetType: 'kit', targetId: kit.id });
  const getServerItem = (id: string) => environment.server.getRecords().items.get(id)!;
  return { ...environment, kit, items, getServerItem };
}

async function passStep() {
  await passRemaining();
  await pressControl('Next item');
}

describe('kit inspection', () => {
  it('acceptance check 6: one unfit member makes the kit unfit and goes out of service', async () => {
    const environment = await openKitInspection();
    const { kit, items, getServerItem } = environment;

    await passStep();
    await failPoint(STITCHING, 'Cut stitching');
    await passStep();
    await passRemaining();
    await signAndSave();

    const inspections = await waitForInspections(environment, 4);
    const window = createStatusWindow(TEST_TODAY, 30);
    expect(inspections.find(({ targetId }) => targetId === kit.id)?.verdict).toBe('unfit');
    expect(items.map(({ id }) => getOwnStatus(getServerItem(id), window))).toEqual([
      'inService',
      'outOfService',
      'inService',
    ]);
  });

  it('quarantines a member that is not presented as missing', async () => {
    const environment = await openKitInspection();

    await pressControl('Not presented', 'switch');
    await pressControl('Next item');
    await passStep();
    await passRemaining();
    await signAndSave();

    await waitForInspections(environment, 3);
    expect(environment.getServerItem(environment.items[0].id).openDefects).toMatchObject([
      { kind: 'missing' },
    ]);
  });

  it('jumps to the member whose tag is scanned', async () => {
    const environment = await openKitInspection();

    await tapTag(environment, '04AA0003');

    expect(screen.getByRole('heading', { name: 'Summit Pro H-3' })).toBeOnTheScreen();
  });

  it('says so when the scanned tag is not in the kit', async () => {
    const environment = await openKitInspection();

    await tapTag(environment, '04FFFFFF');

    expect(screen.getByText("That tag isn't on any item of Rope kit 04.")).toBeOnTheScreen();
  });

  it('resumes at the first unfinished member after a restart', async () => {
    const environment = await openKitInspection();
    await passStep();

    await restartApp(environment);
    await navigateTo('Inspection', { targetType: 'kit', targetId: environment.kit.id });

    expect(await screen.findByRole('heading', { name: 'Summit Pro H-2' })).toBeOnTheScreen();
  });

  it('quarantines a failed member that leaves the kit before the signature', async () => {
    const environment = await openKitInspection();
    const { kit, items, getServerItem } = environment;
    await failPoint(STITCHING, 'Cut stitching');

    await syncRemoteChanges(environment, [
      { type: 'kit.removeMember', recordId: kit.id, payload: { itemId: items[0].id } },
    ]);
    await pressControl('Continue with the changes');

    await waitFor(() =>
      expect(getServerItem(items[0].id).openDefects).toMatchObject([{ note: 'Cut stitching' }]),
    );
  });
});

describe('fall system inspection', () => {
  it('stores the checklists of the system and its component under one report', async () => {
    const system = buildFallSystem();
    const anchor = buildItem({ systemId: system.id, type: 'fallSystem', category: 'anchorPoint' });
    const environment = await renderApp({ records: { fallSystems: [system], items: [anchor] } });
    await navigateTo('Inspection', { targetType: 'fallSystem', targetId: system.id });

    await passStep();
    await passRemaining();
    await signAndSave();

    const inspections = await waitForInspections(environment, 2);
    expect(inspections.map(({ results }) => results.length > 0)).toEqual([true, true]);
    expect(new Set(inspections.map(({ reportRef }) => reportRef)).size).toBe(1);
  });
});
