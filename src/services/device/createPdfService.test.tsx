import { render } from '@testing-library/react-native';
import type { PdfProps } from 'react-native-pdf';

import { createPdfService } from './createPdfService';

const mockRenderPdf = jest.fn((_props: PdfProps) => null);

jest.mock('react-native-pdf', () => (props: PdfProps) => mockRenderPdf(props));

function renderViewer() {
  const { Viewer } = createPdfService();
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<Viewer uri="file:///documents/a.pdf" {...handlers} />);
  return { ...handlers, nativeProps: mockRenderPdf.mock.lastCall?.[0] };
}

it('shows the local file and does not trust every certificate', () => {
  expect(renderViewer().nativeProps).toMatchObject({
    source: { uri: 'file:///documents/a.pdf' },
    trustAllCerts: false,
  });
});

it('reports the first page when the document has loaded', () => {
  const { nativeProps, onPageChange } = renderViewer();
  nativeProps?.onLoadComplete?.(3, '/documents/a.pdf', { width: 595, height: 842 });

  expect(onPageChange).toHaveBeenCalledWith(1, 3);
});

it('reports a file that the library cannot read', () => {
  const { nativeProps, onError } = renderViewer();
  nativeProps?.onError?.(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalled();
});
