export const newVersion = {
  newVersion: {
    ready: 'A new version of the app is ready.',
    update: 'Update',
  },
} as const;
