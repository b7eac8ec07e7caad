/** A file on the device. Android refuses to upload one that has no media type. */
export type LocalFile = { uri: string; name: string; type: string };
