/** For a view that moves or fades on every frame, so that the browser does not paint what lies under it again. */
export const OWN_LAYER = { willChange: 'transform, opacity' };

/** For a view whose size does not depend on its content, so that a change inside it lays out nothing around it. */
export const SELF_CONTAINED = { contain: 'strict' };
