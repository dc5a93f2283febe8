/** The keys of an English file, with any text. */
export type Wording<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Wording<English[Key]>;
};
