import type {Scene} from '../scene';

export const RECONCILE_SCENES: Scene[] = [];
