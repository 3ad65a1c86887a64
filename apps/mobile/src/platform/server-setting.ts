/** The address that the build was given, or else that of the server that `npm run dev` runs on `host`. */
export function serverUrlBeside(host: string): string {
  const given = process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '');
  return given || `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT || 8080}`;
}
