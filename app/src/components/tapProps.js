export const tapProps = {};
