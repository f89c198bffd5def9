import type { RefObject } from 'react';
import type { View } from 'react-native';

/**
 * Gives a function that keeps the present touch inside `area` from scrolling or pressing anything.
 * On a phone, a gesture that becomes active has done so already.
 */
export const useGestureClaim: (area: RefObject<View | null>) => () => void = () => alreadyClaimed;

function alreadyClaimed(): void {}
