import type { PickedDocument } from '@/services/DocumentPicker';

export function createPickedDocument(name: string, content: string | Uint8Array): PickedDocument {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
