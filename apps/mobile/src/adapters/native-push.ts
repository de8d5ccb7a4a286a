import type { Push } from '../ports/push';

export const nativePush: Push = {};
