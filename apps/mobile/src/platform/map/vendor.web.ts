/** The address of a file that metro.config.js puts beside the bundle. */
export function vendorUrl(name: string): string {
  return `${__DEV__ ? '' : process.env.EXPO_BASE_URL}/vendor/${name}`;
}
