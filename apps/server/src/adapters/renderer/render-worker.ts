import type { Renderer } from '../../ports/renderer';
import { render } from '../../rendering/render';

export interface RenderTask {
  method: keyof Renderer;
  parameters: unknown[];
}

export default function runTask({ method, parameters }: RenderTask): Promise<unknown> {
  return Reflect.apply(render[method], render, parameters);
}
