import type { Connectivity } from '@/device/types';

/**
 * Makes every XMLHttpRequest, which is what axios sends, fail with a network error while offline.
 * The preview's own `fetch` calls keep working, as printing does on a phone without signal.
 */
export function failRequestsWhileOffline(connectivity: Connectivity): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (connectivity.isOnline()) super.send(body);
      else setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  };
}
