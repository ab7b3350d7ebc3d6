import type { ReactElement } from 'react';
import { DiagramThumbnail } from '@/components/court/DiagramThumbnail';
import { useDrill } from '@/hooks/drills/useDrill';
import { ThumbnailPlace, THUMBNAIL } from './ThumbnailPlace';

export function DrillThumbnail({ drillId }: { drillId: string }): ReactElement {
  const drill = useDrill(drillId).data;
  return drill ? <DiagramThumbnail frames={drill.diagram} {...THUMBNAIL} /> : <ThumbnailPlace />;
}
