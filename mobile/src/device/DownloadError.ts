export class DownloadError extends Error {
  /** The HTTP status, or null if the transfer failed without one. */
  readonly status: number | null;

  constructor(status: number | null, options?: ErrorOptions) {
    super(`download failed with status ${status ?? 'none'}`, options);
    this.name = 'DownloadError';
    this.status = status;
  }
}
