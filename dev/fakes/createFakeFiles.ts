import axios from 'axios';

import { DownloadStatusError, type FileService, type StoredFile } from '../../src/services/FileService';
import type { RowStore } from './createFakeStorage';

export interface FakeFiles extends FileService {
  /** File contents by path, as base64 `data:` URIs. */
  rows: RowStore;
  faults: { isDiskFull: boolean };
  readBytes(path: string): Uint8Array<ArrayBuffer>;
}

/** Builds the kind of URI that fake cameras, recorders and pickers pass to `importFile`. */
export function encodeDataUri(bytes: Uint8Array, mimeType: string): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:${mimeType};base64,${btoa(binary)}`;
}

function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

export function createFakeFiles(rows: RowStore = new Map()): FakeFiles {
  const faults = { isDiskFull: false };
  const modificationTimes = new Map<string, number>();

  function readBytes(path: string) {
    const uri = rows.get(path);
    if (uri === undefined) throw new Error(`File "${path}" does not exist`);
    return decodeDataUri(uri);
  }

  function describeFile(path: string): StoredFile {
    const modifiedAt = modificationTimes.get(path) ?? 0;
    return { path, sizeBytes: readBytes(path).length, modifiedAt };
  }

  function writeFile(path: string, dataUri: string): StoredFile {
    if (faults.isDiskFull) throw new Error('No space left on device');
    rows.set(path, dataUri);
    modificationTimes.set(path, Date.now());
    return describeFile(path);
  }

  async function fetchDataUri(url: string, headers?: Record<string, string>, signal?: AbortSignal) {
    const response = await axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (response.status >= 300) throw new DownloadStatusError(response.status);
    return encodeDataUri(new Uint8Array(response.data), String(response.headers['content-type']));
  }

  const listPaths = (directory: string) =>
    [...rows.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    rows,
    faults,
    readBytes,
    getUri: (path) => rows.get(path) ?? '',
    async importFile(sourceUri, path) {
      const isDataUri = sourceUri.startsWith('data:');
      return writeFile(path, isDataUri ? sourceUri : await fetchDataUri(sourceUri));
    },
    async downloadFile(url, path, { headers, onProgress, signal }) {
      const dataUri = await fetchDataUri(url, headers, signal);
      onProgress?.(1);
      return writeFile(path, dataUri);
    },
    getFile: async (path) => (rows.get(path) === undefined ? null : describeFile(path)),
    listFiles: async (directory) =>
      listPaths(directory)
        .filter((path) => !path.slice(directory.length + 1).includes('/'))
        .map(describeFile),
    deleteFile: async (path) => void rows.delete(path),
    deleteDirectory: async (directory) => listPaths(directory).forEach((path) => rows.delete(path)),
    appendToForm(form, partName, { path, fileName, mimeType }) {
      form.append(partName, new Blob([readBytes(path)], { type: mimeType }), fileName);
    },
  };
}
