// Linking would leave an empty tab open behind the SMS app.
const follow = async (href: string) => Object.assign(document.createElement('a'), { href }).click();

export const openDialler = (number: string) => follow(`tel:${number}`);

/** Android wants a question mark before the body, and iOS an ampersand. A page may be on either. */
export const openSmsApp = (number: string, message: string) =>
  follow(`sms:${number}?&body=${encodeURIComponent(message)}`);
