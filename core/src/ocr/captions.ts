export { findCaptions } from './page/captions';
