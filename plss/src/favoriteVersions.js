/**
 * Decides between the stored version of a favourite and an incoming one, and returns the version
 * to store, or undefined if the stored one stays. A version is
 * `{content, createdAt, updatedAt, futureWrite}`, with times in milliseconds. `digest` shortens a text.
 */
export function nextVersion(stored, incoming, now, digest) {
  if (stored && incoming.updatedAt <= stored.updatedAt) return undefined;

  // A stamp from the future would beat every later edit if its request were repeated, so the
  // last such write is remembered and counts once.
  const fingerprint = digest(`${incoming.updatedAt} ${incoming.content}`);
  if (stored?.futureWrite === fingerprint) return undefined;

  // Back to our own clock, but always past the version that this one replaces.
  const latest = stored ? Math.max(now, stored.updatedAt + 1) : now;
  const updatedAt = Math.min(incoming.updatedAt, latest);
  return {
    content: incoming.content,
    createdAt: Math.min(updatedAt, incoming.createdAt ?? Infinity, stored?.createdAt ?? Infinity),
    updatedAt,
    futureWrite: updatedAt < incoming.updatedAt ? fingerprint : (stored?.futureWrite ?? null),
  };
}
