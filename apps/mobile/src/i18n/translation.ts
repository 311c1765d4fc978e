/** The shape of a Japanese catalog: every key of the English one, less the singular forms that Japanese lacks. */
export type Translation<TEnglish> = {
  [TKey in keyof TEnglish as TKey extends `${string}_one` ? never : TKey]: TEnglish[TKey] extends string
    ? string
    : Translation<TEnglish[TKey]>;
};
