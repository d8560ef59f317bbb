/** Long work that yields after each small part, so that a server can answer other requests in between. */
export type Steps<Result> = Generator<void, Result, void>;
