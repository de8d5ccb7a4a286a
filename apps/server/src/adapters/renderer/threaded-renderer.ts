import { Piscina } from 'piscina';
import type { Renderer } from '../../ports/renderer';
import type { RenderTask } from './render-worker';

interface ThreadedRendererOptions {
  /** `render-worker.ts`, in a form that Node can load. */
  workerFile: URL;
  /** Command-line options for the threads, such as a TypeScript loader. */
  nodeOptions?: string[];
  mostThreads: number;
}

/** A `Buffer` comes back from a thread as plain bytes. */
const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** Renders on worker threads, so that no request waits behind a PDF. They start when first needed. */
export function threadedRenderer(
  options: ThreadedRendererOptions,
): Renderer & { close(): Promise<void> } {
  const pool = new Piscina<RenderTask>({
    filename: options.workerFile.href,
    execArgv: options.nodeOptions,
    minThreads: 0,
    maxThreads: options.mostThreads,
    // A thread is slow to prepare its fonts, so it is kept.
    idleTimeout: Number.POSITIVE_INFINITY,
  });
  const pdfFrom =
    (method: keyof Renderer) =>
    (...parameters: unknown[]): Promise<Buffer> =>
      pool.run({ method, parameters }).then(asBuffer);

  return {
    async facturX(...parameters) {
      const { pdf, xml } = await pool.run({ method: 'facturX', parameters });
      return { pdf: asBuffer(pdf), xml: asBuffer(xml) };
    },
    bookingProof: pdfFrom('bookingProof'),
    quote: pdfFrom('quote'),
    report: pdfFrom('report'),
    close: () => pool.destroy(),
  };
}
