/** The keys of a part of the English catalogue, each with any text. A missing or a spare key fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
