// As on a phone, a tap leaves the cursor in its field.
export const tapProps = { onMouseDown: (event) => event.preventDefault() };
