export const systemLanguages = (): string[] => [...navigator.languages];
