/** Returns the payload of a `data:...;base64,` URI. */
export function getBase64Payload(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
