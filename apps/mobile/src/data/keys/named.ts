declare const isNamed: unique symbol;

/** Only this file makes one, so the compiler refuses a key that is written in place. */
export type NamedKey = unknown[] & { [isNamed]: true };

export const named =
  <Parts extends unknown[] = []>(name: string) =>
  (...parts: Parts) =>
    [name, ...parts] as unknown[] as NamedKey;
