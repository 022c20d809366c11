/** The outcome of parsing typed input. `error` is an error code with an entry in the copy. */
export type ParseResult<Value, Code extends string> =
  { value: Value; error?: undefined } | { value?: undefined; error: Code };
