import { newPicture } from './evidence';

/** A body for PUT /apps/:id/icon. */
export async function iconForm() {
  const form = new FormData();
  form.append('icon', new Blob([await newPicture().png().toBuffer()]), 'icon.png');
  return form;
}
