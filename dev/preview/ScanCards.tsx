import type { Barcode } from '@/device/types';

import type { DemoTag } from '../services/devServiceTypes';
import { PanelCard, PanelForm, PanelRow } from './PanelCard';
import type { PreviewControl } from './previewControl.types';

const SAMPLE_BARCODES: (Barcode & { label: string })[] = [
  { label: 'Petzl serial', format: 'dataMatrix', text: '24C2368951124' },
  { label: 'GS1 batch and serial', format: 'dataMatrix', text: '010401234567890110L7\x1d21000123' },
];

/** Returns a 7-byte UID with NXP's manufacturer code, as on an NTAG. */
function createBlankTagUid(): string {
  return `04${crypto.randomUUID().slice(-12).toUpperCase()}`;
}

export function TagsCard({ control, tags }: { control: PreviewControl; tags: DemoTag[] }) {
  const isDisabled = !control.isScanning();
  return (
    <PanelCard
      title="NFC tags"
      hint={isDisabled ? 'Start a scan in the app first.' : 'The app is waiting for a tag.'}
    >
      {tags.map(({ tagUid, label }) => (
        <PanelRow
          key={tagUid}
          title={label}
          detail={tagUid}
          isDisabled={isDisabled}
          actionLabel="Tap"
          onAction={() => control.tapTag(tagUid)}
        />
      ))}
      <PanelForm
        label="Another UID"
        isDisabled={isDisabled}
        actionLabel="Tap"
        onSubmit={(text) => control.tapTag(text.toUpperCase())}
      />
      <fieldset className="actions" disabled={isDisabled}>
        <button onClick={() => control.tapTag(createBlankTagUid())}>New tag</button>
        <button onClick={() => control.failRead('randomUid')}>Bank card</button>
        <button onClick={() => control.failRead('readFailed')}>Failed read</button>
        <button onClick={() => control.endScan('timeout')}>Timeout</button>
      </fieldset>
    </PanelCard>
  );
}

export function BarcodesCard({ control }: { control: PreviewControl }) {
  const isDisabled = !control.isScanningBarcodes();
  return (
    <PanelCard
      title="Printed codes"
      hint={isDisabled ? 'Open the camera scan in the app first.' : 'The camera is open.'}
    >
      {SAMPLE_BARCODES.map(({ label, ...barcode }) => (
        <PanelRow
          key={label}
          title={label}
          detail={barcode.text.replace('\x1d', '<GS>')}
          isDisabled={isDisabled}
          actionLabel="Scan"
          onAction={() => control.scanBarcode(barcode)}
        />
      ))}
      <PanelForm
        label="Another serial or code"
        isDisabled={isDisabled}
        actionLabel="Scan"
        onSubmit={(text) => control.scanBarcode({ format: 'dataMatrix', text })}
      />
    </PanelCard>
  );
}
