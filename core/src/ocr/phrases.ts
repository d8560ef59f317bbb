export { looksLikeCode } from './page/shapes';
