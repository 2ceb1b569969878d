import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_POINTS = 30;

let last = {};

/**
 * A control's `onPress`, less the second half of a double tap that began on another control. A first
 * tap often brings something else under the finger, such as Save or Remove.
 */
export function useDeliberatePress(onPress) {
  const control = useRef();
  // The touch's own time, since a slow phone handles it late. A browser spells it differently.
  return ({ nativeEvent: { pageX, pageY, timeStamp, timestamp = timeStamp } }) => {
    const isSecondHalf =
      timestamp - last.timestamp < DOUBLE_TAP_MS &&
      Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT_POINTS;
    if (isSecondHalf && control !== last.control) return;
    last = { control, timestamp, pageX, pageY };
    onPress();
  };
}
