/** The preview has no share sheet, so the text is offered for copying. */
export const shareText = async (message) => void window.prompt('Copy this message', message);
