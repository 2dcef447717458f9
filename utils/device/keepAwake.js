import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'tillworthy-test';

/** Keeps the screen on until the returned function is called. A refusal only means that the run may pause. */
export function keepAwake() {
  const ignoreRefusal = () => {};
  const activation = activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
  return () => activation.then(() => deactivateKeepAwake(TAG)).catch(ignoreRefusal);
}
