import type { ReactNode } from 'react';

interface PanelCardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PanelCard({ title, hint, children }: PanelCardProps) {
  return (
    <section className="card">
      <h2>{title}</h2>
      {hint && <p className="hint">{hint}</p>}
      {children}
    </section>
  );
}

interface PanelRowProps {
  title: string;
  detail: string;
  isDisabled?: boolean;
  actionLabel: string;
  onAction(): void;
}

export function PanelRow({ title, detail, isDisabled, actionLabel, onAction }: PanelRowProps) {
  return (
    <div className="row">
      <div>
        <strong>{title}</strong>
        <small>{detail}</small>
      </div>
      <button disabled={isDisabled} aria-label={`${actionLabel} ${title}`} onClick={onAction}>
        {actionLabel}
      </button>
    </div>
  );
}

export function CopyRow({ title, detail }: Pick<PanelRowProps, 'title' | 'detail'>) {
  const copyTitle = () => void navigator.clipboard.writeText(title);
  return <PanelRow title={title} detail={detail} actionLabel="Copy" onAction={copyTitle} />;
}

interface PanelFormProps {
  label: string;
  isDisabled: boolean;
  actionLabel: string;
  onSubmit(text: string): void;
}

export function PanelForm({ label, isDisabled, actionLabel, onSubmit }: PanelFormProps) {
  return (
    <form className="row" action={(form) => onSubmit(String(form.get('text')))}>
      <input name="text" aria-label={label} placeholder={label} autoComplete="off" required />
      <button disabled={isDisabled}>{actionLabel}</button>
    </form>
  );
}
