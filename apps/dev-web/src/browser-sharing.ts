import type { Sharing } from '@vtc/mobile/src/ports/sharing';

/** In place of the share sheet, a file is downloaded. */
export const browserSharing: Sharing = {
  async shareFile({ url, fileName, onProgress }) {
    const { ok, body } = await fetch(url);
    if (!ok || !body) throw new Error('The download failed');
    let received = 0;
    const counter = new TransformStream<Uint8Array>({
      transform(chunk, next) {
        received += chunk.length;
        onProgress?.(received);
        next.enqueue(chunk);
      },
    });
    const href = URL.createObjectURL(await new Response(body.pipeThrough(counter)).blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  async shareText(text) {
    if (navigator.share) await navigator.share({ text });
    else window.prompt('Message à partager', text);
  },
  async openLink(url) {
    window.open(url, '_blank', 'noopener');
  },
  // What a browser has downloaded is the person's own.
  eraseDownloads() {},
};
