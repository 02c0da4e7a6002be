import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Keeps returning the value from the start of a touch until it ends, so that no row moves under a finger. */
export function useHeldDuringTouch<Value>(value: Value): [Value, TouchHandlers] {
  const [heldValue, setHeldValue] = useState<Value>();
  const handlers = {
    onTouchStart: () => setHeldValue(previous => previous ?? value),
    onTouchEnd({ nativeEvent }: GestureResponderEvent) {
      if (nativeEvent.touches.length === 0) {
        setHeldValue(undefined);
      }
    },
    onTouchCancel: () => setHeldValue(undefined),
  };
  return [heldValue ?? value, handlers];
}
