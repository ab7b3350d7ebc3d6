import { MAX_UPLOAD_BYTES } from '@hoops/core/api/media.ts';
import type { ReactElement } from 'react';
import type { KeptUpload } from '@/hooks/account/useKeptUpload';
import { useErrorText } from '@/hooks/useErrorText';
import { commonStrings } from '@/i18n/common';
import { pictureStrings } from '@/i18n/pictures';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column, EvenRow } from '../ui/Stack';

/** Why a picture did not go up, and a retry while the phone still has it. */
export function UploadTrouble({
  upload,
  keptMessage,
}: {
  upload: KeptUpload;
  keptMessage: string;
}): ReactElement | null {
  const common = useStrings(commonStrings);
  const errorText = useErrorText(pictureStrings);
  const { kept, busy, failure, retry, discard } = upload;
  if (busy || (!kept && !failure)) return null;
  const reason = failure ? errorText(failure, { megabytes: MAX_UPLOAD_BYTES / 1024 / 1024 }) : '';
  if (!kept) return <Notice accent="red" message={reason} />;
  return (
    <Column gap={8}>
      <Notice accent="amber" icon="cloud-upload-outline" message={`${keptMessage} ${reason}`.trim()} />
      <EvenRow gap={8}>
        <Button compact look="secondary" label={common('discard')} onPress={discard} />
        <Button compact label={common('retry')} onPress={retry} />
      </EvenRow>
    </Column>
  );
}
