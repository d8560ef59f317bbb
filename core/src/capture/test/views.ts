import { makeItem, makeTask } from '../../../test/fixtures';
import { viewCurrent } from '../../loop/line-view';
import { advance } from '../../loop/loop';
import { resumeLoop } from '../../loop/loop-state';

export const TRACKED = { items: [makeItem('SKU-1', { serialTracked: true }), makeItem('SKU-2')] };

/** The first line of a task, as it opens. */
export function viewOf(lines, fields = {}) {
  const task = makeTask(lines, fields);
  return viewCurrent(task, resumeLoop(task, null));
}

export function after(view, ...inputs) {
  const state = inputs.reduce((before, input) => advance(view.task, before, input, '').state, view.state);
  return viewCurrent(view.task, state);
}
