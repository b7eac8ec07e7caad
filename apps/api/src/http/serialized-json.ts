/** A response body that is sent as it is. Its records must have passed through their schemas. */
export class SerializedJson {
  constructor(readonly text: string) {}

  /** Builds an object from the JSON text of each field of `Body`. */
  static fromFields<Body>(fields: Record<keyof Body, string>): SerializedJson {
    const members = Object.entries<string>(fields).map(([name, json]) => `"${name}":${json}`);
    return new SerializedJson(`{${members.join(',')}}`);
  }
}

export const serializeBody = (body: unknown): string =>
  body instanceof SerializedJson ? body.text : JSON.stringify(body);
