export async function predictPasses(_options: {
  elementsFile: string;
  lat: number;
  lon: number;
  elevationM: number;
  date: string;
}): Promise<unknown> {
  throw new Error('Not implemented');
}
