import { type ComponentType, type FunctionComponent, memo } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * The form is a new object at each keystroke, so `memo` alone would never skip a
 * render. `listDependencies` must return every value that `Section` displays.
 */
export function memoizeSection<Props extends object>(
  Section: FunctionComponent<Props>,
  listDependencies: (props: Props) => unknown[],
): ComponentType<Props> {
  return memo(Section, (previous, next) =>
    shallowEqual(listDependencies(previous), listDependencies(next)),
  );
}
