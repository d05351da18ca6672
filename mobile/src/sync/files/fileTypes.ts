export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const FILE_TYPES = [
  { mimeType: 'image/jpeg', extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
  {
    mimeType: 'image/png',
    extension: 'png',
    signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  },
  { mimeType: 'application/pdf', extension: 'pdf', signature: [0x25, 0x50, 0x44, 0x46, 0x2d] },
] as const;

export const SIGNATURE_BYTE_COUNT = Math.max(
  ...FILE_TYPES.map(({ signature }) => signature.length),
);

export type FileType = (typeof FILE_TYPES)[number];

export function detectFileType(leadingBytes: Uint8Array): FileType | undefined {
  return FILE_TYPES.find(({ signature }) =>
    signature.every((byte, index) => leadingBytes[index] === byte),
  );
}

export type FileKind = 'image' | 'pdf';

/** Throws a `FileError` unless the content is of `kind`, or without one, of any supported type. */
export function requireFileType(leadingBytes: Uint8Array, kind?: FileKind): FileType {
  const fileType = detectFileType(leadingBytes);
  if (fileType && (!kind || fileType.mimeType.includes(kind))) return fileType;
  throw new FileError(
    'unsupportedFileType',
    `Content must be ${kind ?? 'JPEG, PNG or PDF'}, got ${fileType?.mimeType ?? 'an unknown type'}`,
  );
}

export function findFileTypeByExtension(extension: string | undefined): FileType | undefined {
  return FILE_TYPES.find((fileType) => fileType.extension === extension);
}

export type FileErrorCode = 'fileTooLarge' | 'unsupportedFileType';

/** A file that cannot be attached. `code` is a key of the `errors` translations. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string) {
    super(message);
    this.name = 'FileError';
    this.code = code;
  }
}
