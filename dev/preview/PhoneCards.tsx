import { eraseBrowserStores } from '../fakes/browserStores';
import { CopyRow, PanelCard, PanelRow } from './PanelCard';
import type { PreviewControl } from './previewControl.types';

const VISIBLE_REMINDER_COUNT = 4;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="row">
      <strong>{label}</strong>
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

interface SettingsCardProps {
  control: PreviewControl;
  onSettingsChange(): void;
  onRestart(): void;
}

export function SettingsCard({ control, onSettingsChange, onRestart }: SettingsCardProps) {
  const settings = control.getSettings();

  const updateSettings: PreviewControl['updateSettings'] = (changes) => {
    control.updateSettings(changes);
    onSettingsChange();
  };

  return (
    <PanelCard title="Phone">
      <Switch
        label="Offline"
        isOn={settings.isOffline}
        onChange={(isOffline) => updateSettings({ isOffline })}
      />
      <Switch
        label="NFC off"
        isOn={settings.nfcAvailability === 'disabled'}
        onChange={(isOn) => updateSettings({ nfcAvailability: isOn ? 'disabled' : 'available' })}
      />
      <Switch
        label="No NFC hardware"
        isOn={settings.nfcAvailability === 'unsupported'}
        onChange={(isOn) => updateSettings({ nfcAvailability: isOn ? 'unsupported' : 'available' })}
      />
      <Switch
        label="Camera denied"
        isOn={settings.isCameraDenied}
        onChange={(isCameraDenied) => updateSettings({ isCameraDenied })}
      />
      <Switch
        label="Notifications denied"
        isOn={settings.areNotificationsDenied}
        onChange={(areNotificationsDenied) => updateSettings({ areNotificationsDenied })}
      />
      <Switch
        label="Italian"
        isOn={settings.languageTag === 'it-IT'}
        onChange={(isOn) => {
          updateSettings({ languageTag: isOn ? 'it-IT' : null });
          onRestart();
        }}
      />
      <div className="actions">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => void eraseBrowserStores().then(onRestart)}>Erase app data</button>
      </div>
    </PanelCard>
  );
}

export function RemindersCard({ control }: { control: PreviewControl }) {
  const reminders = control.getScheduledReminders();
  return (
    <PanelCard title="Reminders" hint={`${reminders.length} scheduled.`}>
      {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ id, title, body, triggerAt }) => (
        <PanelRow
          key={id}
          title={title}
          detail={`${triggerAt.toLocaleString()} · ${body}`}
          actionLabel="Open"
          onAction={() => control.tapReminder(id)}
        />
      ))}
    </PanelCard>
  );
}

export function SharedTextCard({ control }: { control: PreviewControl }) {
  const text = control.getSharedTexts().at(-1);
  if (text === undefined) return null;
  return (
    <PanelCard title="Shared text">
      <CopyRow title={text} detail="The last text that the app shared" />
    </PanelCard>
  );
}
