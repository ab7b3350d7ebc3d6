/** For a view that moves or fades on every frame, so that the browser does not paint what lies under it again. */
export const OWN_LAYER = { willChange: 'transform, opacity' };
