import { useEffect, useState } from 'react';
import { onLanguageChange } from './language';

/**
 * A change of language mounts every screen afresh. This makes two hooks that take one value across: the first gives what
 * the earlier mount left, if it was ended that way, and the second says how to read the value.
 */
export function carriedOver<Value>() {
  const box: { value?: Value } = {};
  const put = (value?: Value) => void (box.value = value);

  function useCarried(): Value | undefined {
    const [value] = useState(box.value);
    // A later mount, such as another person's after a sign-out, must start clean.
    useEffect(() => put(), []);
    return value;
  }

  function useCarry(read: () => Value): void {
    useEffect(() => onLanguageChange(() => put(read())), [read]);
  }

  return [useCarried, useCarry] as const;
}
