/** 60 code points and an extension fit the 255-byte name limit of both platforms in UTF-8. */
const MAX_BASE_NAME_LENGTH = 60;

/** ".pdf", or an empty string when `fileName` has no short alphanumeric extension. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
}

/** Returns a name that is one path segment and needs no URI escaping beyond spaces and letters. */
export function sanitizeFileName(fileName: string): string {
  const extension = getFileExtension(fileName);
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\u0000-\u001f/\\:*?"<>|%#]/g, '_')
    .replace(/^[.\s]+/, '');
  return (Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') || 'file') + extension;
}
