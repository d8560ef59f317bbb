export { readLabel } from './page/read-label';
