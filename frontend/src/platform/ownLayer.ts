import type { ViewStyle } from 'react-native';

/** A phone moves any view without drawing it again. */
export const OWN_LAYER: ViewStyle = {};
export const SELF_CONTAINED: ViewStyle = {};
