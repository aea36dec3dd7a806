import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { View } from 'react-native';

import type { PdfService, PdfViewProps } from '../../src/services/PdfService';

/** Counts the page objects in a `data:` URI. A file without the PDF header or trailer has none. */
function countPages(uri: string): number {
  const content = atob(uri.slice(uri.indexOf(',') + 1));
  const isComplete = content.startsWith('%PDF-') && content.includes('%%EOF');
  return isComplete ? Math.max(1, content.match(/\/Type\s*\/Page\b/g)?.length ?? 0) : 0;
}

/** Reports the page count or an error, as the native view does. `Pages` draws the content. */
export function createFakePdf(Pages?: ComponentType<{ uri: string }>): PdfService {
  function FakePdfView({ uri, onPageChange, onError }: PdfViewProps) {
    const pageCount = countPages(uri);
    const reportOutcome = useEffectEvent(() => (pageCount > 0 ? onPageChange(1, pageCount) : onError()));
    useEffect(() => reportOutcome(), [uri]);
    return <View style={{ flex: 1 }}>{Pages && pageCount > 0 && <Pages uri={uri} />}</View>;
  }
  return { Viewer: FakePdfView };
}
