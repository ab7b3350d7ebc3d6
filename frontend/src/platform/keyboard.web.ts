/** The browser presses only a button on Space, and would scroll the page on a chip, a switch or a tab. */
export const SPACE_PRESSES = {
  onKeyDown(event: KeyboardEvent & { target: HTMLElement }): void {
    if (event.key !== ' ' || event.target !== event.currentTarget || event.target.tagName === 'BUTTON') return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  },
};

/** A covered tab is still in the page, where the Tab key would walk through it unseen. */
export const OUT_OF_REACH = { inert: true };

/** Safari scrolls by the arrow keys only what can take the focus. */
export const KEYS_SCROLL = { tabIndex: 0 };
