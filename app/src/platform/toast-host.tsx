/** Phones show toasts natively, so there is nothing to mount. */
export function ToastHost(): null {
  return null;
}
