import type { Shared } from './shareText';

export async function shareText(text: string): Promise<Shared> {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  try {
    await navigator.share({ text });
    return 'handedOver';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}
