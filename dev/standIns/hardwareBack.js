import { router } from 'expo-router';

/** During a test, makes the browser's Back button act as a phone's does, which a screen can question. */
export function treatBackAsHardware() {
  let isUndoing = false;

  function onPopState(event) {
    if (!document.querySelector('[role=timer]')) return;
    event.stopImmediatePropagation();
    isUndoing = !isUndoing;
    if (isUndoing) window.history.forward();
    else router.back();
  }
  window.addEventListener('popstate', onPopState, { capture: true });
}
