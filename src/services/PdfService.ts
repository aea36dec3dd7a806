import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A local file, from `FileService.getUri`. */
  uri: string;
  /** Called after loading and on scrolling. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  /** The file is damaged or needs a password. */
  onError: () => void;
}

export interface PdfService {
  /** Fills its parent, and scrolls and zooms by itself. */
  Viewer: ComponentType<PdfViewProps>;
}
