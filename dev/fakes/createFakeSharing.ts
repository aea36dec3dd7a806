import type { SharedFile, SharingService } from '../../src/services/SharingService';

export interface FakeSharing extends SharingService {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async (file) => void sharedFiles.push(file),
    shareText: async (text) => void sharedTexts.push(text),
  };
}
