import { createElement, memo, useState, type ComponentType } from 'react';

/** For a sheet on a busy screen. It is first rendered when it opens, and not again while it is shut. */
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
