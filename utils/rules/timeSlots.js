import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMinutes } from 'date-fns/addMinutes';
import { getHours } from 'date-fns/getHours';
import { LIMITS } from './limits.js';

const PEAK_SLOTS = Object.keys(LIMITS.peakHours);

/** A date that reads as the clock on the shop's wall did, wherever the phone is now. */
export const shopClock = (time, utcOffsetMin) => addMinutes(new UTCDateMini(time), utcOffsetMin);

export function timeSlotOf(time, utcOffsetMin) {
  const hour = getHours(shopClock(time, utcOffsetMin));
  const includesHour = (slot) => hour >= LIMITS.peakHours[slot][0] && hour <= LIMITS.peakHours[slot][1];
  return PEAK_SLOTS.find(includesHour) ?? 'other';
}

/** Each peak slot with its newest completed run, if any, from a site's runs, newest first. */
export const peakResults = (runs) =>
  PEAK_SLOTS.map((slot) => ({
    slot,
    run: runs.find((run) => run.timeSlot === slot && run.state === 'completed'),
  }));

export const untestedSlots = (runs) =>
  peakResults(runs)
    .filter(({ run }) => !run)
    .map(({ slot }) => slot);

/** Of these slots, the one that is under way or comes soonest after a shopClock time. */
export const soonestSlot = (slots, now) =>
  slots.find((slot) => getHours(now) <= LIMITS.peakHours[slot][1]) ?? slots[0];
