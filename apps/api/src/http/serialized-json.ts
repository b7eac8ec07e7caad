/** A response body that is sent as it is. Its records must have passed through their schemas. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

export const serializeBody = (body: unknown): string =>
  body instanceof SerializedJson ? body.text : JSON.stringify(body);
