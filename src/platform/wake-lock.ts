import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { clock } from './clock';

let lockCount = 0;

function requestLock(): () => void {
  const tag = `brew-${++lockCount}`;
  // A browser may refuse the lock, for example on a low battery. The brew goes on without it.
  const isGranted = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  return async () => {
    if (await isGranted) await deactivateKeepAwake(tag).catch(console.warn);
  };
}

export function acquireWakeLock(): () => void {
  let releaseLock = requestLock();
  // A browser drops the lock whenever the page is hidden.
  const removeResumeListener = clock.addResumeListener(() => {
    releaseLock();
    releaseLock = requestLock();
  });
  return () => {
    removeResumeListener();
    releaseLock();
  };
}
