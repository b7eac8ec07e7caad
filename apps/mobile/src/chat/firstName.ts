export const firstNameOf = (name: string): string => name.split(/\s/, 1)[0] ?? name;
