export function labelPage(language: string, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
