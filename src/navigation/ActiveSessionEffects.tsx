/** Background work that runs while an active user is signed in, whichever screen is open. */
export function ActiveSessionEffects() {
  return null;
}
