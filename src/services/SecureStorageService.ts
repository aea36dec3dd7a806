/**
 * Encrypted storage that needs no biometric prompt and is readable from a background task.
 * Keys match `/^[\w.-]+$/` and values stay under 2,048 bytes.
 */
export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
