import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FITTED, keepInFrame, zoomAbout } from '../services/zoom';

import type { Size } from '../services/zoom';
import type { ViewStyle } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';

type Zooming = {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
};

const DOUBLE_TAP_SCALE = 3;
const TAP_SLOP = 24;
const SWIPE_DISTANCE = 64;

/** Pinch and double tap zoom. A drag moves a zoomed photo, and turns from a fitted one. */
export function useZoom(
  frame: Size,
  shape: number,
  onTurn: (step: number) => void,
): Zooming {
  const zoom = useSharedValue(FITTED);
  const isTurning = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      isTurning.set(false);
      zoom.set(
        keepInFrame(zoomAbout(zoom.get(), scaleChange, { x, y }, frame), frame, shape),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: point => {
      const next =
        zoom.get().scale > 1 ? FITTED : zoomAbout(FITTED, DOUBLE_TAP_SCALE, point, frame);
      zoom.set(withTiming(keepInFrame(next, frame, shape)));
    },
  });

  const drag = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      isTurning.set(zoom.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(isTurning.get() ? { ...moved, y } : keepInFrame(moved, frame, shape));
    },
    onDeactivate: ({ translationX }) => {
      if (isTurning.get()) {
        zoom.set(withTiming(FITTED));
        if (Math.abs(translationX) > SWIPE_DISTANCE) {
          scheduleOnRN(onTurn, -Math.sign(translationX));
        }
      }
    },
  });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: useSimultaneousGestures(pinch, doubleTap, drag), style };
}
