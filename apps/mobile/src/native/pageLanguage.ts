/** Only a browser has a page, whose language picks the fonts and the screen reader's voice. */
export const labelPage: (language: string, title: string) => void = () => undefined;
