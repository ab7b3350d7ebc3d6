import sharp from 'sharp';

export function plainImage(background = 'orange', width = 32, height = 32) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function formWith(file: Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([file as Uint8Array<ArrayBuffer>], { type: 'image/png' }), 'picture.png');
  return form;
}
