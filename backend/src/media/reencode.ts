import { Refusal } from '../http/refusal.ts';

const MAX_EDGE = 1600;
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

export interface Picture {
  content: Buffer;
  width: number;
  height: number;
}

export function notAnImage(): Refusal {
  return new Refusal(415, 'notAnImage', 'Send a JPEG, PNG, WebP or GIF image in the form field "file".');
}

let lastJob: Promise<unknown> = Promise.resolve();

async function toWebp(upload: Buffer): Promise<Picture> {
  // Loaded on the first upload, since most processes never see one.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  try {
    const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw notAnImage();
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new Refusal(413, 'tooLarge', `An image can have ${MAX_MEGAPIXELS} megapixels at most.`);
    }
    const { data, info } = await image
      .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
      // The default effort takes over twice as long, to save a twentieth of the bytes.
      .webp({ quality: 85, smartSubsample: true, effort: 2 })
      .toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof Refusal ? error : notAnImage();
  }
}

/** Keeps the pixels and nothing else, so no location leaves with a photo. One at a time, which bounds memory. */
export function reencode(upload: Buffer): Promise<Picture> {
  const job = lastJob.then(() => toWebp(upload));
  lastJob = job.catch(() => {});
  return job;
}
