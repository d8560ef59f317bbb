import { operator } from '../../../test/fixtures';
import { CodeIndex } from '../../scan/code-index';
import { countedOn } from '../line-view';
import { tryInput } from '../loop';
import { resumeLoop, storedOf } from '../resume';
import { startWalk } from '../walk';

export const NOW = '2027-01-04T09:00:00.000Z';

/** The loop's first view of a task, or of a list of tasks as a walk. `catalogue` has the workspace's records. */
export function open(tasks, { catalogue = {}, stored = {} } = {}) {
  let made = 0;
  const device = {
    member: operator,
    codes: new CodeIndex(catalogue),
    now: () => NOW,
    newId: () => `new-${++made}`,
  };
  const cart = Array.isArray(tasks) ? tasks.map(({ id }) => id) : [];
  return resumeLoop(startWalk(device, [tasks].flat(), cart), (taskId) => stored[taskId]);
}

/** What a device would have in its store, by task. */
export function stored(view) {
  return JSON.parse(
    JSON.stringify(Object.fromEntries(view.walk.tasks.map((task) => [task.id, storedOf(view, task)]))),
  );
}

export function restart(view) {
  const { device, tasks, cart } = view.walk;
  const drafts = stored(view);
  return resumeLoop(startWalk(device, tasks, cart), (taskId) => drafts[taskId]);
}

/** Works a task, a list of tasks or a view, and gives the last outcome. A string is a scan. */
export function work(start, ...inputs) {
  let outcome = { view: start.walk ? start : open(start), operations: [] };
  for (const input of inputs) {
    outcome = tryInput(outcome.view, input.type ? input : { type: 'scan', value: input, mode: 'bluetooth' });
  }
  return outcome;
}

export const CONFIRM = { type: 'confirm' };
export const because = (reason) => ({ type: 'confirm', reason });
export const typed = (quantity) => ({ type: 'setQuantity', quantity });
export const answer = (value) => ({ type: 'answer', value });
export const goTo = (lineId) => ({ type: 'goTo', lineId });
export const take = (offer) => ({ type: 'takeOffer', offer });
export const MINUS = { type: 'stepQuantity', by: -1 };

/** Each line as "done 2", with what is half-counted on it. */
export function standing({ view }) {
  return view.walk.lines.map((line) => `${line.status} ${countedOn(view.state, line)}`);
}
