import type {Scene} from '../scene';

export const REPORTS_SCENES: Scene[] = [];
