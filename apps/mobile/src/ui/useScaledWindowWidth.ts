import { useWindowDimensions } from 'react-native';

/** The narrowest width that the full layouts are designed for, at the default font size. */
export const MIN_DESIGN_WIDTH = 320;

/** Returns the window's width divided by the font scale, which measures how much text fits on a line. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
