/** The dev server's clock can be moved. While the server is unreachable, the device's time is used. */
export async function fetchServerTime(apiBaseUrl: string): Promise<number> {
  try {
    const response = await fetch(`${apiBaseUrl}/dev/clock`);
    const {now} = (await response.json()) as {now: string};
    return Date.parse(now);
  } catch {
    return Date.now();
  }
}
