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

// V8 sizes a heap for the whole machine, and collects the more lazily the larger it may grow.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 768 };

/** A `Buffer` comes back from a thread as plain bytes. */
const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** Renders on worker threads, so that no request waits behind a PDF. They start when first needed. */
export function threadedRenderer(
  options: ThreadedRendererOptions,
): Renderer & { close(): Promise<void> } {
  const threads = {
    filename: options.workerFile.href,
    execArgv: options.nodeOptions,
    minThreads: 0,
    resourceLimits: HEAP_LIMITS,
  };
  // A thread is slow to prepare its fonts, so it is kept.
  const everyday = new Piscina<RenderTask>({
    ...threads,
    maxThreads: options.mostThreads,
    idleTimeout: Number.POSITIVE_INFINITY,
  });
  // A report is rare, and can take seconds that no invoice should have to wait.
  const occasional = new Piscina<RenderTask>({ ...threads, maxThreads: 1, idleTimeout: 30_000 });
  const pdfFrom =
    (method: keyof Renderer, pool = everyday) =>
    (...parameters: unknown[]): Promise<Buffer> =>
      pool.run({ method, parameters }).then(asBuffer);

  return {
    async facturX(...parameters) {
      const { pdf, xml } = await everyday.run({ method: 'facturX', parameters });
      return { pdf: asBuffer(pdf), xml: asBuffer(xml) };
    },
    renderPaidCopy: pdfFrom('renderPaidCopy'),
    bookingProof: pdfFrom('bookingProof'),
    quote: pdfFrom('quote'),
    report: pdfFrom('report', occasional),
    async close() {
      await Promise.all([everyday.destroy(), occasional.destroy()]);
    },
  };
}
