/** React Native uploads a file from its address. Android refuses a part that has no type. */
export function photoPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
}
