import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';
import { shallow } from 'zustand/shallow';

/** Like `memo`, but a prop that is a plain object or array, such as a `Rect`, is compared by its entries. */
export function memoizeByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) => {
    const names = Object.keys(next) as (keyof Props)[];
    return (
      names.length === Object.keys(previous).length &&
      names.every((name) => shallow(previous[name], next[name]))
    );
  });
}
