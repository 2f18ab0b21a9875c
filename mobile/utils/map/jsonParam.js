function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `parse` and `stringify` for a screen whose parameter `name` is an object, beside other `parsers`. */
export const jsonParam = (name, parsers) => ({
  parse: { ...parsers, [name]: parse },
  stringify: { [name]: JSON.stringify },
});
