import { makeItem, makeTask } from '../../../test/fixtures';
import { open, work } from '../../loop/test/work';
import { page, read } from '../../ocr/page/test/labels';
import { labelRequest } from '../read-context';

export const TRACKED = { items: [makeItem('SKU-1', { serialTracked: true }), makeItem('SKU-2')] };

/** The first line of a task, as it opens. */
export const viewOf = (lines, fields = {}) => open(makeTask(lines, fields));

export const after = (view, ...inputs) => work(view, ...inputs).view;

/** What the reader makes of these printed lines, on this line. */
export function labelOf(view, ...lines) {
  return read(page(lines.map((line) => `  ${line}`).join('\n')), labelRequest(view));
}
