/** The web app talks to the server that serves it, so there is nothing to remember. */
export async function recallServerUrl(): Promise<string> {
  return window.location.origin;
}

export async function rememberServerUrl(): Promise<void> {}
