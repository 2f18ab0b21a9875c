import { memo } from 'react';

/**
 * A costly part of the space form, `{form, change, errors}`, that is drawn again only when one of
 * the `inputs` that it reads changes, and so not for each letter typed elsewhere.
 */
export const formPart = (Component, inputs) =>
  memo(
    Component,
    (before, after) =>
      before.change === after.change &&
      inputs.every(
        (name) =>
          before.form[name] === after.form[name] && before.errors[name] === after.errors[name],
      ),
  );
