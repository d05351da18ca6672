import { OverlayHost } from './OverlayProvider';
import { SheetModal, type SheetModalProps } from './SheetModal';

/** A bottom sheet. Its content is mounted only while `isOpen`. */
export function Sheet({ isOpen, ...modalProps }: SheetModalProps & { isOpen: boolean }) {
  return isOpen && <SheetModal overlay={<OverlayHost />} {...modalProps} />;
}
