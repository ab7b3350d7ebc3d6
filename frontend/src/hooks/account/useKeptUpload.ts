import type { UploadedImage } from '@hoops/core/api/media.ts';
import { useMutation } from '@tanstack/react-query';
import { isRefusal } from '@/api/failure';
import { server } from '@/api/server';
import { formFile } from '@/platform/files';
import { useDeviceValue } from '../useDeviceValue';
import { reportingFailure, useWorkspace } from '../useWorkspace';

const UPLOAD_TIMEOUT_MS = 30_000;

export interface KeptUpload {
  /** The picture as a data URI, from when it is made until the server has it. */
  kept: string | undefined;
  busy: boolean;
  failure: unknown;
  /** `make` gives a data URI, or undefined to call it off. */
  start: (make: () => Promise<string | undefined>) => void;
  retry: () => void;
  discard: () => void;
}

async function upload(picture: string, name: string): Promise<string> {
  const form = new FormData();
  form.append('file', await formFile(picture, name));
  const config = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
  return (await server.post<UploadedImage>('/media', form, config)).url;
}

/** Sends a picture to `POST /media`. It stays on the phone, through a restart too, until `onUploaded` has worked. */
export function useKeptUpload(name: string, onUploaded: (url: string) => unknown): KeptUpload {
  const key = `uploads.${name}`;
  const { values } = useWorkspace();
  const [kept, keep] = useDeviceValue<string>(key);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (make: () => Promise<string | undefined>) => {
      const picture = await make();
      if (!picture) return;
      // On disk before the upload can fail, since the failure says that it is kept.
      await reportingFailure(values.set(key, picture));
      await onUploaded(await upload(picture, name));
      keep(undefined);
    },
    // No retry can mend a file that is too large or no image.
    onError: (failure) => isRefusal(failure, 413, 415) && keep(undefined),
  });
  return {
    kept,
    busy: isPending,
    failure: error,
    start: (make) => mutate(make),
    retry: () => mutate(async () => kept),
    discard: () => {
      keep(undefined);
      reset();
    },
  };
}
