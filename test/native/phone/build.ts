/** The app config that the build would have embedded. */
export const build = {
  extra: { apiUrl: 'https://binnacle.example', platformsWithMapKey: ['android', 'ios'] },
};
