import Pdf from 'react-native-pdf';

import type { PdfService, PdfViewProps } from '../PdfService';

const MAX_SCALE = 5;

function NativePdfView({ uri, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      // The library's default accepts any certificate.
      trustAllCerts={false}
      fitPolicy={0}
      maxScale={MAX_SCALE}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}

export function createPdfService(): PdfService {
  return { Viewer: NativePdfView };
}
