/** For after a wait, by when the user may have left: going back would then close another screen. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
