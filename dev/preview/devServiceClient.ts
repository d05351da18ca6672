import type { InboxMessage, PreviewConfig } from '../services/devServiceTypes';

/** The dev service serves the exported preview itself; Metro's live preview is told its address. */
const DEV_SERVICE_URL = process.env.EXPO_PUBLIC_DEV_SERVICE_URL ?? window.location.origin;

async function sendRequest(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(DEV_SERVICE_URL + path, init);
  if (!response.ok) throw new Error(`dev service answered ${path} with status ${response.status}`);
  return response;
}

export async function fetchPreviewConfig(): Promise<PreviewConfig> {
  return (await sendRequest('/dev/config')).json();
}

export async function fetchInbox(): Promise<InboxMessage[]> {
  return (await sendRequest('/dev/inbox')).json();
}

export async function requestPdf(html: string): Promise<Blob> {
  const init = { method: 'POST', headers: { 'Content-Type': 'text/html' }, body: html };
  return (await sendRequest('/dev/pdf', init)).blob();
}
