import type { Answer, Fetch } from '@/services/api/http-transport';
import type { Random } from './random';
import { answerOf } from './warehouse';

const FATES = {
  arrives: 70,
  lost: 5,
  answerLost: 8,
  repeated: 7,
  tooMany: 2,
  serverError: 3,
  loginPage: 3,
  cutShort: 2,
};
const JSON_TYPE = 'application/json';

interface Request {
  url: string;
  init: RequestInit;
  answer(answer: Answer): void;
  fail(): void;
}

/** Requests and answers in flight. They move only when told to, in any order, and many come to harm. */
export class Network {
  /** From now on everything arrives. */
  calm = false;
  private timesCut = 0;
  private readonly inFlight: (() => Promise<void> | void)[] = [];

  constructor(
    private readonly server: Fetch,
    private readonly random: Random,
    private readonly count: (event: string) => void,
  ) {}

  fetch: Fetch = (url, init) =>
    new Promise((answer, reject) =>
      this.send({ url, init, answer, fail: () => reject(new Error('Network error')) }),
    );

  /** Moves one message. False when there is none. */
  async step(): Promise<boolean> {
    const [move] = this.inFlight.splice(this.random.below(this.inFlight.length), 1);
    await move?.();
    return move !== undefined;
  }

  /** The server went down, so the answers on their way never arrive. Requests on their way still do. */
  cutConnections(): void {
    this.timesCut++;
  }

  private send(request: Request): void {
    this.inFlight.push(() => this.deliver(request));
  }

  private async deliver(request: Request): Promise<void> {
    const fate = this.calm ? 'arrives' : this.random.weighted(FATES);
    this.count(fate === 'arrives' ? 'requests unharmed' : 'requests harmed');
    if (fate === 'answerLost') this.count('answers lost');
    if (fate === 'lost') return request.fail();
    if (fate === 'tooMany')
      return request.answer(answerOf(429, JSON_TYPE, '{"message":"Too many requests"}'));
    if (fate === 'loginPage')
      return request.answer(answerOf(200, 'text/html', '<h1>Sign in to the Wi-Fi</h1>'));
    if (fate === 'repeated') this.send({ ...request, answer() {}, fail() {} });

    // A 500 can come before the commit or after it.
    const reached = fate !== 'serverError' || this.random.chance(0.5);
    const answer = reached ? await this.server(request.url, request.init) : null;
    const { timesCut } = this;
    this.inFlight.push(() => {
      if (fate === 'answerLost' || timesCut !== this.timesCut) request.fail();
      else if (fate === 'cutShort')
        request.answer(answerOf(answer!.status, JSON_TYPE, '{"results":[{"operat'));
      else if (fate === 'serverError' || !answer)
        request.answer(answerOf(500, JSON_TYPE, '{"message":"Failed"}'));
      else request.answer(answer);
    });
  }
}
