import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchDay(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function waitForMidnight() {
    timer = setTimeout(() => {
      onChange();
      waitForMidnight();
    }, startOfTomorrow().getTime() - Date.now());
  }
  waitForMidnight();
  // Timers stand still while a phone sleeps.
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The first moment of the device's calendar day. */
export const useToday = () => useSyncExternalStore(watchDay, () => startOfToday().getTime());
