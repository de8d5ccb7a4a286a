export type Renderer = object;
