/** Returns an error in the form in which a native module rejects. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), {code});
}
