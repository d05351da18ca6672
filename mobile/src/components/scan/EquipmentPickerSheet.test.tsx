import { screen } from '@testing-library/react-native';

import { buildItem, buildKit } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { scanCode, tapTag } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';
import { EquipmentPickerSheet } from './EquipmentPickerSheet';

let mockProps;

function MockPicker() {
  return <EquipmentPickerSheet isOpen title="Add items" {...mockProps} />;
}

jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: () => <MockPicker /> }));

const harness = buildItem({ serial: 'H-1', tagUid: '04000000000001' });
const lanyard = buildItem({ serial: 'L-1', tagUid: '04000000000002' });
const kit = buildKit({ tagUid: '04000000000003' });

function openPicker(props = {}) {
  mockProps = { targetTypes: ['item'], onPick: jest.fn(), onClose: jest.fn(), ...props };
  return renderApp({ records: { items: [harness, lanyard], kits: [kit] } });
}

const listPickedIds = () =>
  mockProps.onPick.mock.calls.map(([targets]) => targets.map(({ record }) => record.id));

describe('EquipmentPickerSheet', () => {
  it('picks the scanned item at once', async () => {
    await tapTag(await openPicker(), harness.tagUid);

    expect(listPickedIds()).toEqual([[harness.id]]);
  });

  it('collects items across readers, each once', async () => {
    const environment = await openPicker({ isMultiple: true });

    await tapTag(environment, harness.tagUid);
    await tapTag(environment, harness.tagUid);
    await pressControl('Camera', 'tab');
    await scanCode(environment, 'L-1');
    await pressControl('Choose 2');

    expect(listPickedIds()).toEqual([[harness.id, lanyard.id]]);
  });

  it.each([
    ['a refused item', harness.tagUid, /^Overdue$/],
    ['a record of another type', kit.tagUid, /is a kit/],
    ['an unknown tag', '04FFFFFFFFFFFF', /None of your equipment/],
  ])('explains %s and picks nothing', async (_, tagUid, expectedText) => {
    await tapTag(await openPicker({ getRefusal: () => 'Overdue' }), tagUid);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listPickedIds()).toEqual([]);
  });

  it('asks before it closes with a selection', async () => {
    await tapTag(await openPicker({ isMultiple: true }), harness.tagUid);

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
    expect(mockProps.onClose).not.toHaveBeenCalled();
  });
});
