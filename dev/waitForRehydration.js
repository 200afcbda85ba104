/** Resolves once stored state has loaded, after which it cannot overwrite a new session. */
export function waitForRehydration(persistor) {
  return new Promise(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
}
