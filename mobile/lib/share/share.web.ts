import type { SharedFile } from './shared-file';

/** Rejects where there is no share sheet. */
export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
