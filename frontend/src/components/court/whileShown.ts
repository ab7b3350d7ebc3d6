import { createElement, memo, useState, type ComponentType } from 'react';

/** A sheet beside a court. It is first rendered when it opens, and a move does not render it while it is shut. */
export function whileShown<Props extends { visible: boolean }>(Sheet: ComponentType<Props>): ComponentType<Props> {
  return memo(
    function WhileShown(props: Props) {
      const [opened, setOpened] = useState(false);
      if (props.visible && !opened) setOpened(true);
      return opened ? createElement(Sheet, props) : null;
    },
    (before, now) => !before.visible && !now.visible,
  );
}
