export async function sessionToken(): Promise<string | undefined> {
  return undefined;
}
