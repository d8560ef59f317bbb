export { entriesOf } from './page/entries';
export type { Entry } from './page/phrases';
