/** Props for a control. A phone's own keyboard support presses every kind of control. */
export const SPACE_PRESSES = {};

/** Props for a screen under another. A phone already keeps the focus out of it. */
export const OUT_OF_REACH = {};

/** Props for a scroll view that may hold no control. */
export const KEYS_SCROLL = {};
