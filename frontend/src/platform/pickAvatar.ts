import { MAX_UPLOAD_BYTES, type MediaErrorCode } from '@hoops/core/api/media.ts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const AVATAR_EDGE = 512;

function refuse(code: MediaErrorCode): never {
  throw Object.assign(new Error(code), { code });
}

/** Encoding it anew leaves the photo's location behind before anything is stored or sent. */
async function centreSquare(uri: string): Promise<string> {
  const photo = ImageManipulator.manipulate(uri);
  const { width, height } = await photo.renderAsync();
  const side = Math.min(width, height);
  const edge = Math.min(side, AVATAR_EDGE);
  const square = await photo
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: edge, height: edge })
    .renderAsync();
  const { base64 } = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}

/** A small square JPEG as a data URI, or undefined if nothing was picked. Refuses with the server's own codes. */
export async function pickAvatar(): Promise<string | undefined> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.9,
  }).catch(() => refuse('notAnImage'));
  const photo = picked.assets?.[0];
  if (!photo) return undefined;
  if ((photo.fileSize ?? 0) > MAX_UPLOAD_BYTES) refuse('tooLarge');
  return centreSquare(photo.uri).catch(() => refuse('notAnImage'));
}
